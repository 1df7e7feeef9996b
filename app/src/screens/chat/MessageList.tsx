import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
  type ViewToken,
} from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useMemo, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { shallowEqual } from 'react-redux';

import type { ConversationResponse } from '../../api/generated';
import { getFirstSequence, type MessageHistory } from '../../api/messages';
import { IconButton } from '../../components/controls/IconButton';
import { useAction } from '../../components/controls/useAction';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NextPageFooter } from '../../components/layout/PagedList';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { fetchMessagePage } from '../../store/messageSync';
import { SCREEN_PADDING, spacing } from '../../theme/tokens';
import {
  type ChatMessage,
  getDeliveryStatus,
  getMessagePhotoUrl,
  getSeparatorDate,
  isUnsent,
} from './chatMessages';
import { MessageRow } from './MessageRow';
import { useStaleMessageRefetch } from './useStaleMessageRefetch';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  conversation: ConversationResponse;
  history: MessageHistory;
}

export function MessageList({ conversation, history }: MessageListProps) {
  const { messages } = history;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const unsentMessages = useAppSelector(
    (state) =>
      state.unsentMessages.messages.filter(
        ({ conversationId }) => conversationId === conversation.id,
      ),
    shallowEqual,
  );
  const rows = useMemo(() => [...messages, ...unsentMessages], [messages, unsentMessages]);

  const firstSequence = getFirstSequence(messages);
  const hasOlderMessages = firstSequence > 1;
  const { runAction: loadOlderMessages, isRunning: isLoadingOlderMessages } = useAction({
    onPress: () =>
      dispatch(fetchMessagePage({ conversationId: conversation.id, before: firstSequence })),
  });

  const [firstVisibleSequence, setFirstVisibleSequence] = useState(Infinity);
  useStaleMessageRefetch(conversation.id, history, firstVisibleSequence);

  const sendingId = unsentMessages.findLast(({ status }) => status === 'sending')?.clientMessageId;
  useEffect(() => {
    if (sendingId) listRef.current?.scrollToEnd({ animated: false });
  }, [sendingId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const viewportHeight = nativeEvent.layoutMeasurement.height;
    const distanceToEnd =
      nativeEvent.contentSize.height - nativeEvent.contentOffset.y - viewportHeight;
    setIsScrolledUp(distanceToEnd > viewportHeight / 2);
  }

  function handleViewableItems({ viewableItems }: { viewableItems: ViewToken<ChatMessage>[] }) {
    const message = viewableItems[0]?.item;
    if (message && !isUnsent(message)) setFirstVisibleSequence(message.sequence);
  }

  function renderMessage({ item: message, index }: ListRenderItemInfo<ChatMessage>) {
    return (
      <MessageRow
        message={message}
        status={getDeliveryStatus(message, conversation)}
        separatorDate={getSeparatorDate(message, rows[index - 1])}
      />
    );
  }

  if (rows.length === 0) return conversation.sendRestriction ? null : <EmptyConversation />;
  return (
    <>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderMessage}
        keyExtractor={getMessageKey}
        getItemType={getMessageType}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={hasOlderMessages ? loadOlderMessages : undefined}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        onViewableItemsChanged={handleViewableItems}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          hasOlderMessages ? (
            <NextPageFooter isFetching={isLoadingOlderMessages} onPress={loadOlderMessages} />
          ) : null
        }
      />
      {isScrolledUp && (
        <View style={styles.scrollButton}>
          <IconButton
            icon={ChevronDown}
            label={t('chat.conversation.scrollToLatest')}
            variant="outlined"
            onPress={() => void listRef.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
    </>
  );
}

function getMessageKey(message: ChatMessage): string {
  return isUnsent(message) ? message.clientMessageId : message.id;
}

function getMessageType(message: ChatMessage): string {
  return getMessagePhotoUrl(message) ? 'photo' : 'text';
}

function EmptyConversation() {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.emptyContent}>
      <EmptyState
        icon={MessageCircle}
        title={t('chat.conversation.emptyTitle')}
        message={t('chat.conversation.emptyMessage')}
        isCompact
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  emptyContent: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_PADDING },
  scrollButton: { position: 'absolute', right: SCREEN_PADDING, bottom: spacing.md },
});
