import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';

import type { OrderResponse } from '../../../api/generated';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useShareMenuItem } from '../../../components/listings/useShareMenuItem';
import { Card, CardList } from '../../../components/primitives/Card';
import { MessageButton } from '../../../components/users/MessageButton';
import { UserRow } from '../../../components/users/UserRow';
import { useTranslation } from '../../../i18n/useTranslation';
import { usePostAgainMenuItem } from './usePostAgainMenuItem';

/** Gives the owner of an `order` without offers the next step. */
export function NoOffersState({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const shareItem = useShareMenuItem(order.title, `orders/${order.id}`);
  const postAgainItem = usePostAgainMenuItem(order);

  if (order.status === 'in_progress') return null;
  if (order.status === 'closed') {
    return (
      <Card>
        <EmptyState
          isCompact
          icon={Inbox}
          tone="neutral"
          title={t('orders.closedWithoutOffers.title')}
          message={t('orders.closedWithoutOffers.message')}
        >
          <Button {...postAgainItem} isCompact />
        </EmptyState>
      </Card>
    );
  }
  if (order.targetPerformer) {
    return (
      <CardList>
        <UserRow
          user={order.targetPerformer}
          caption={t('orders.awaitingTarget')}
          action={<MessageButton participantId={order.targetPerformer.id} context={order} />}
        />
      </CardList>
    );
  }
  return (
    <Card>
      <EmptyState
        isCompact
        icon={Hourglass}
        title={t('orders.noOffers.title')}
        message={t('orders.noOffers.message')}
      >
        <Button {...shareItem} variant="secondary" isCompact />
      </EmptyState>
    </Card>
  );
}
