import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { OfferSort, OrderResponse } from '../../../api/generated';
import { useOrderOffersInfiniteQuery } from '../../../api/offers';
import { usePublishOrderMutation } from '../../../api/orders';
import { getPageItems } from '../../../api/pagination';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { Banner } from '../../../components/feedback/Banner';
import { CardListSkeleton } from '../../../components/feedback/Skeleton';
import { showToast } from '../../../components/feedback/toast';
import { ActionBar } from '../../../components/layout/ActionBar';
import { PagedList } from '../../../components/layout/PagedList';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Section } from '../../../components/layout/Section';
import { Column } from '../../../components/primitives/Flex';
import { OptionsSheet } from '../../../components/sheets/OptionsSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useTranslation } from '../../../i18n/useTranslation';
import { spacing } from '../../../theme/tokens';
import { OfferCard } from '../offer/OfferCard';
import { findOfferHighlight } from '../offer/offerHighlight';
import { hasPastDate } from './neededDate';
import { NoOffersState } from './NoOffersState';
import { OrderSummary } from './OrderSummary';
import { getSavedMessageKey } from './savedMessage';

const OFFER_SORTS: OfferSort[] = ['price', 'rating'];

interface OwnerOrderViewProps {
  order: OrderResponse;
  onRefresh: () => unknown;
}

export function OwnerOrderView({ order, onRefresh }: OwnerOrderViewProps) {
  if (order.status === 'draft') return <DraftView order={order} />;
  return <OfferComparison order={order} onRefresh={onRefresh} />;
}

function DraftView({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [publishOrder] = usePublishOrderMutation();

  async function publishDraft() {
    const publishedOrder = await publishOrder({ orderId: order.id }).unwrap();
    showToast('success', t(getSavedMessageKey(publishedOrder)));
  }

  return (
    <>
      <ScrollContent>
        <OrderSummary order={order} />
        <Banner icon={EyeOff} tone="neutral" message={t('orders.draftNotice')} />
      </ScrollContent>
      <ActionBar>
        <Button
          label={t('common.edit')}
          variant="secondary"
          requiresConnection
          onPress={() => navigation.navigate('EditOrder', { orderId: order.id })}
        />
        <Button
          label={t(order.targetPerformerId ? 'orders.sendRequest' : 'common.publish')}
          requiresConnection
          onPress={publishDraft}
        />
      </ActionBar>
    </>
  );
}

function OfferComparison({ order, onRefresh }: OwnerOrderViewProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [sort, setSort] = useState<OfferSort>('price');
  const offersQuery = useOrderOffersInfiniteQuery({ orderId: order.id, sort });
  const offers = getPageItems(offersQuery.currentData);
  const refetch = () => Promise.all([onRefresh(), offersQuery.refetch()]);

  function openSortOptions() {
    const options = OFFER_SORTS.map((value) => ({ value, label: t(`offers.sort.${value}`) }));
    openSheet(
      <OptionsSheet title={t('common.sortBy')} options={options} value={sort} onSelect={setSort} />,
    );
  }

  return (
    <PagedList
      query={{ ...offersQuery, refetch }}
      header={
        <Column gap="md" style={styles.header}>
          <OrderSummary order={order} />
          <PastDateBanner order={order} />
          <Section
            title={
              order.offerCount > 0
                ? t('orders.offerCount', { count: order.offerCount })
                : t('activity.offers')
            }
            action={
              order.offerCount > 1 && (
                <Chip
                  icon={ArrowDownUp}
                  label={t(`offers.sort.${sort}`)}
                  onPress={openSortOptions}
                />
              )
            }
          />
        </Column>
      }
      renderItem={(offer) => (
        <OfferCard offer={offer} highlight={findOfferHighlight(offer, offers)} />
      )}
      skeleton={<CardListSkeleton cardCount={2} />}
      emptyState={<NoOffersState order={order} />}
    />
  );
}

function PastDateBanner({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (order.status !== 'open' || order.targetPerformerId || !hasPastDate(order)) return null;

  const editAction = {
    label: t('common.edit'),
    requiresConnection: true,
    onPress: () => navigation.navigate('EditOrder', { orderId: order.id }),
  };
  return (
    <Banner icon={CalendarX} tone="accent" message={t('orders.pastDate')} action={editAction} />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs } });
