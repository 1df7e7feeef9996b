import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGetConversationQuery } from '../../api/conversations';
import type { ConversationResponse } from '../../api/generated';
import { getVisibleData, QueryState } from '../../components/feedback/QueryState';
import { ScreenFrame, Toolbar } from '../../components/layout/Screen';
import { ListingLinkCard } from '../../components/listings/ListingLinkCard';
import { useListItemFallback } from '../../store/useListItemFallback';
import type { RootScreenProps } from '../routes';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { ConversationSkeleton, MessageListSkeleton } from './ConversationSkeleton';
import { MessageList } from './MessageList';
import { SendRestrictionBar } from './SendRestrictionBar';
import { useMessageAnnouncements } from './useMessageAnnouncements';
import { useMessageHistory } from './useMessageHistory';
import { useReadReceipts } from './useReadReceipts';

export function ConversationScreen({ route }: RootScreenProps<'Conversation'>) {
  const { conversationId } = route.params;
  const query = useListItemFallback(useGetConversationQuery({ conversationId }), conversationId);

  return (
    <ScreenFrame>
      <ConversationHeader conversation={getVisibleData(query)} isFetching={query.isFetching} />
      <View style={[styles.fill, query.isFetching && styles.bottomAligned]}>
        <QueryState query={query} skeleton={<ConversationSkeleton />}>
          {(conversation) => (
            <ConversationContent conversation={conversation} fetchedAt={query.fulfilledTimeStamp} />
          )}
        </QueryState>
      </View>
    </ScreenFrame>
  );
}

interface ConversationContentProps {
  conversation: ConversationResponse;
  fetchedAt: number | undefined;
}

function ConversationContent({ conversation, fetchedAt }: ConversationContentProps) {
  const insets = useSafeAreaInsets();
  const { context, participant, sendRestriction } = conversation;
  const historyQuery = useMessageHistory(conversation, fetchedAt);
  useReadReceipts(conversation, historyQuery.currentData, fetchedAt);
  useMessageAnnouncements(conversation);

  return (
    <>
      {context && (
        <Toolbar>
          <ListingLinkCard listing={context} />
        </Toolbar>
      )}
      {/* The keyboard covers the bottom safe area, for which the composer already has padding. */}
      <KeyboardAvoidingView
        testID="keyboard-avoiding-view"
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View
          style={[styles.fill, historyQuery.isFetching ? styles.bottomAligned : styles.centered]}
        >
          <QueryState query={historyQuery} skeleton={<MessageListSkeleton />} isCompact>
            {(history) => <MessageList conversation={conversation} history={history} />}
          </QueryState>
        </View>
        {sendRestriction ? (
          <SendRestrictionBar restriction={sendRestriction} participantId={participant.id} />
        ) : (
          <Composer conversationId={conversation.id} />
        )}
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  // Loaded content fills its container, so these position only a skeleton and an error.
  bottomAligned: { justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
});
