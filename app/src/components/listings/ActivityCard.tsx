import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ListingSummary } from '../../api/generated';
import { spacing } from '../../theme/tokens';
import { Card, CardActions } from '../primitives/Card';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { ListingThumbnail } from './ListingCover';

interface ActivityCardProps {
  listing: Pick<ListingSummary, 'title' | 'category' | 'coverUrl'>;
  /** Set it to false for a title whose end matters, such as one with a quantity. */
  isTitleTruncated?: boolean;
  subtitle: string;
  status: ReactNode;
  /** A Banner above the actions. */
  notice?: ReactNode;
  price?: string;
  /** Compact buttons. */
  actions?: ReactNode;
  onPress: () => void;
}

/** The card of an order, offer, project, booking or application in the Orders tab. */
export function ActivityCard({
  listing,
  isTitleTruncated = true,
  subtitle,
  status,
  notice,
  price,
  actions,
  onPress,
}: ActivityCardProps) {
  const priceText = price !== undefined && (
    <Text variant={actions ? 'section' : 'price'} style={!actions && styles.trailingPrice}>
      {price}
    </Text>
  );

  return (
    <Card>
      <Touchable hitSlop={spacing.lg} onPress={onPress}>
        <Row gap="md" align="flex-start">
          <ListingThumbnail url={listing.coverUrl} category={listing.category} />
          <Column fill gap="xs">
            <Text variant="bodyStrong" numberOfLines={isTitleTruncated ? 2 : undefined}>
              {listing.title}
            </Text>
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
            <Row wrap gap="xs">
              {status}
              {!actions && priceText}
            </Row>
          </Column>
        </Row>
      </Touchable>
      {notice}
      {actions && (
        <Row wrap gap="sm">
          {priceText}
          <CardActions>{actions}</CardActions>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ trailingPrice: { marginLeft: 'auto' } });
