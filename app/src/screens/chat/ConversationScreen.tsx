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
import { MessageList, MessageListSkeleton } from './MessageList';
import { SendRestrictionBar } from './SendRestrictionBar';
import { useMessageHistory } from './useMessageHistory';
import { useReadReceipts } from './useReadReceipts';

export function ConversationScreen({ route }: RootScreenProps<'Conversation'>) {
  const { conversationId } = route.params;
  const query = useListItemFallback(useGetConversationQuery({ conversationId }), conversationId);

  return (
    <ScreenFrame>
      <ConversationHeader conversation={getVisibleData(query)} />
      <QueryState query={query} skeleton={<MessageListSkeleton />}>
        {(conversation) => (
          <ConversationContent conversation={conversation} fetchedAt={query.fulfilledTimeStamp} />
        )}
      </QueryState>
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
        <View style={styles.fill}>
          <QueryState query={historyQuery} skeleton={<MessageListSkeleton />} isCompact>
            {({ messages }) => <MessageList conversation={conversation} messages={messages} />}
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

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
