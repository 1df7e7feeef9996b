import type { OfferResponse } from '../../../api/generated';
import { useGetOfferQuery } from '../../../api/offers';
import { getVisibleData, QueryState } from '../../../components/feedback/QueryState';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ListingLinkCard } from '../../../components/listings/ListingLinkCard';
import { CardList } from '../../../components/primitives/Card';
import { Description } from '../../../components/primitives/Description';
import { StatsCard } from '../../../components/primitives/StatsCard';
import { Text } from '../../../components/primitives/Text';
import { useReportMenuItem } from '../../../components/safety/useSafetyMenuItems';
import { MenuButton } from '../../../components/sheets/MenuSheet';
import { MessageButton } from '../../../components/users/MessageButton';
import { UserRow } from '../../../components/users/UserRow';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';
import { useListItemFallback } from '../../../store/useListItemFallback';
import type { RootScreenProps } from '../../routes';
import { OfferStatusTag } from '../StatusTags';
import { hasOfferActions, OfferActions } from './OfferActions';

export function OfferDetailScreen({ route, navigation }: RootScreenProps<'OfferDetail'>) {
  const { offerId } = route.params;
  const { t } = useTranslation();
  const offerQuery = useListItemFallback(useGetOfferQuery({ offerId }), offerId);
  const reportItem = useReportMenuItem('offer', offerId, navigation.goBack);
  const isClient = useAccount().id === getVisibleData(offerQuery)?.client.id;

  return (
    <Screen
      title={t('offers.title')}
      headerActions={<MenuButton items={[isClient && reportItem]} />}
    >
      <QueryState query={offerQuery} skeleton={<DetailSkeleton />}>
        {(offer) => (
          <OfferDetails offer={offer} isClient={isClient} onRefresh={offerQuery.refetch} />
        )}
      </QueryState>
    </Screen>
  );
}

interface OfferDetailsProps {
  offer: OfferResponse;
  isClient: boolean;
  onRefresh: () => unknown;
}

function OfferDetails({ offer, isClient, onRefresh }: OfferDetailsProps) {
  const { t, formatDate, formatPrice } = useTranslation();
  const otherParty = isClient ? offer.performer : offer.client;

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <OfferStatusTag offer={offer} />
        <Text role="heading" variant="title">
          {offer.order.title}
        </Text>
        <StatsCard
          stats={[
            { value: formatPrice(offer.price), label: t('offers.price') },
            {
              value: offer.proposedDate ? formatDate(offer.proposedDate) : t('orders.flexibleDate'),
              label: t('offers.proposedDate'),
            },
          ]}
        />
        <Description text={offer.message} />
        <CardList>
          <UserRow
            user={otherParty}
            action={<MessageButton participantId={otherParty.id} context={offer.order} />}
          />
        </CardList>
        <ListingLinkCard listing={offer.order} />
        <Text variant="caption" color="textMuted" align="center">
          {t('offers.sentOn', { date: formatDate(offer.createdAt) })}
        </Text>
      </ScrollContent>
      {hasOfferActions(offer) && (
        <ActionBar>
          <OfferActions offer={offer} />
        </ActionBar>
      )}
    </>
  );
}
