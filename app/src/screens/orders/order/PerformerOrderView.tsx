import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';

import type { OrderResponse } from '../../../api/generated';
import { useOrderOffersInfiniteQuery } from '../../../api/offers';
import { useDeclineOrderMutation } from '../../../api/orders';
import { getPageItems } from '../../../api/pagination';
import { Button } from '../../../components/controls/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Section } from '../../../components/layout/Section';
import { CardList } from '../../../components/primitives/Card';
import { Text } from '../../../components/primitives/Text';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { MessageButton } from '../../../components/users/MessageButton';
import { useRoleGate } from '../../../components/users/useRoleGate';
import { UserRow } from '../../../components/users/UserRow';
import { joinDetails } from '../../../i18n/joinDetails';
import { useTranslation } from '../../../i18n/useTranslation';
import { OfferCard } from '../offer/OfferCard';
import { OrderSummary } from './OrderSummary';

export function PerformerOrderView({
  order,
  onRefresh,
}: {
  order: OrderResponse;
  onRefresh: () => unknown;
}) {
  const { t, formatDate } = useTranslation();
  const offersQuery = useOrderOffersInfiniteQuery({ orderId: order.id });
  const ownOffers = getPageItems(offersQuery.currentData);
  const canSendOffer =
    order.status === 'open' && !ownOffers.some(({ status }) => status === 'pending');

  return (
    <>
      <ScrollContent onRefresh={() => Promise.all([onRefresh(), offersQuery.refetch()])}>
        <OrderSummary order={order} />
        <Text variant="caption" color="textMuted">
          {joinDetails(
            t('orders.postedOn', { date: formatDate(order.createdAt) }),
            order.offerCount > 0 && t('orders.offerCount', { count: order.offerCount }),
          )}
        </Text>
        <Section title={t('account.roles.client.name')}>
          <CardList>
            <UserRow
              user={order.owner}
              action={<MessageButton participantId={order.ownerId} context={order} />}
            />
          </CardList>
        </Section>
        {ownOffers.length > 0 && (
          <Section title={t('offers.own')}>
            {ownOffers.map((offer) => (
              <OfferCard key={offer.id} offer={offer} />
            ))}
          </Section>
        )}
      </ScrollContent>
      {canSendOffer && <OfferActionBar order={order} />}
    </>
  );
}

function OfferActionBar({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const runWithRole = useRoleGate();
  const [declineOrder] = useDeclineOrderMutation();

  function confirmDeclining() {
    openSheet(
      <ConfirmSheet
        icon={X}
        isDestructive
        title={t('orders.decline.title')}
        message={t('orders.decline.message')}
        confirmLabel={t('common.decline')}
        onConfirm={() => declineOrder({ orderId: order.id }).unwrap()}
      />,
    );
  }

  return (
    <ActionBar>
      {order.targetPerformerId !== null && (
        <Button
          label={t('common.decline')}
          variant="secondary"
          requiresConnection
          onPress={confirmDeclining}
        />
      )}
      <Button
        label={t('offers.send')}
        requiresConnection
        onPress={() =>
          runWithRole('performer', () => navigation.navigate('NewOffer', { orderId: order.id }))
        }
      />
    </ActionBar>
  );
}
