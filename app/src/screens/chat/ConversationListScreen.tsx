import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { useConversationsInfiniteQuery } from '../../api/conversations';
import type { ConversationResponse } from '../../api/generated';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { TabScreen } from '../../components/layout/Screen';
import { PushPermissionBanner } from '../../components/notifications/PushPermissionBanner';
import { useTranslation } from '../../i18n/useTranslation';
import { ConversationListSkeleton, ConversationRow } from './ConversationRow';

export function ConversationListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <TabScreen title={t('common.tabs.Messages')} toolbar={<PushPermissionBanner />}>
      <PagedList
        query={useConversationsInfiniteQuery()}
        renderItem={renderConversation}
        rowGap="xxs"
        skeleton={<ConversationListSkeleton />}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title={t('chat.list.emptyTitle')}
            message={t('chat.list.emptyMessage')}
          >
            <Button
              label={t('chat.list.browse')}
              isCompact
              onPress={() => navigation.navigate('Home', { screen: 'Discover' })}
            />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}

function renderConversation(conversation: ConversationResponse) {
  return <ConversationRow conversation={conversation} />;
}
