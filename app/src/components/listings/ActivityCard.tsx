import type { ReactNode } from 'react';

import { ListingThumbnail } from './ListingCover';
import type { ListingSummary } from '../../api/generated';
import { spacing } from '../../theme/tokens';
import { Card, CardActions } from '../primitives/Card';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface ActivityCardProps {
  listing: Pick<ListingSummary, 'title' | 'category' | 'coverUrl'>;
  subtitle: string;
  status: ReactNode;
  price?: string;
  /** Compact buttons. */
  actions?: ReactNode;
  onPress: () => void;
}

/** The card of an order, offer, project, booking or application in the Orders tab. */
export function ActivityCard({
  listing,
  subtitle,
  status,
  price,
  actions,
  onPress,
}: ActivityCardProps) {
  const priceText = price !== undefined && (
    <Text variant={actions ? 'section' : 'price'}>{price}</Text>
  );

  return (
    <Card>
      <Touchable hitSlop={spacing.lg} onPress={onPress}>
        <Row gap="md" align="flex-start">
          <ListingThumbnail url={listing.coverUrl} category={listing.category} />
          <Column fill gap="xs">
            <Text variant="bodyStrong" numberOfLines={2}>
              {listing.title}
            </Text>
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
            <Row wrap gap="sm" justify="space-between">
              {status}
              {!actions && priceText}
            </Row>
          </Column>
        </Row>
      </Touchable>
      {actions && (
        <Row wrap gap="sm">
          {priceText}
          <CardActions>{actions}</CardActions>
        </Row>
      )}
    </Card>
  );
}
