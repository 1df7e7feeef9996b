import { StyleSheet } from 'react-native';

import type { OrderResponse } from '../../api/generated';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppSelector } from '../../store/hooks';
import { useCityName } from '../cities/cityNames';
import { useIsNarrowWindow } from '../layout/useIsNarrowWindow';
import { ListingThumbnail } from '../listings/ListingCover';
import { useBudgetText } from '../listings/useBudgetText';
import { useOpenListing } from '../listings/useOpenListing';
import { Card } from '../primitives/Card';
import { Column, Row } from '../primitives/Flex';
import { Tag } from '../primitives/Tag';
import { Text } from '../primitives/Text';

export const ORDER_THUMBNAIL_SIZE = 72;

export function OrderCard({ order }: { order: OrderResponse }) {
  const { formatDate } = useTranslation();
  const getCityName = useCityName();
  const getBudgetText = useBudgetText();
  const openListing = useOpenListing();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <Card onPress={() => openListing(order)}>
      <Row gap="md" align="flex-start">
        <Column fill gap="xs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {order.title}
          </Text>
          <Text variant={isNarrowWindow ? 'price' : 'section'}>{getBudgetText(order)}</Text>
        </Column>
        <ListingThumbnail
          url={order.photos[0]}
          category={order.category}
          size={ORDER_THUMBNAIL_SIZE}
        />
      </Row>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="caption" color="textMuted" style={styles.details}>
          {joinDetails(getCityName(order.city), order.neededDate && formatDate(order.neededDate))}
        </Text>
        <OfferCountTag order={order} />
      </Row>
    </Card>
  );
}

function OfferCountTag({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const isOwner = useAppSelector((state) => state.auth.account?.id === order.ownerId);

  if (order.offerCount === 0 && !isOwner) return <Tag label={t('cards.noOffers')} tone="success" />;
  return <Tag label={t('orders.offerCount', { count: order.offerCount })} />;
}

const styles = StyleSheet.create({ details: { maxWidth: '100%' } });
