import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet } from 'react-native';

import type { OfferResponse, OfferSort } from '../../../api/generated';
import { Card, CardActions } from '../../../components/primitives/Card';
import { Column, Row } from '../../../components/primitives/Flex';
import { Tag } from '../../../components/primitives/Tag';
import { Text } from '../../../components/primitives/Text';
import { Touchable } from '../../../components/primitives/Touchable';
import { Avatar } from '../../../components/users/Avatar';
import { Reputation } from '../../../components/users/UserRow';
import { useUserName } from '../../../components/users/useUserName';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';
import { spacing } from '../../../theme/tokens';
import { OfferStatusTag } from '../StatusTags';
import { hasOfferActions, OfferActions } from './OfferActions';

// A price that leaves less room than this wraps below the name.
const MIN_PERFORMER_WIDTH = 72;

const HIGHLIGHT_APPEARANCES = {
  price: { icon: Wallet, tone: 'success' },
  rating: { icon: Star, tone: 'accent' },
} as const;

export function OfferCard({ offer, highlight }: { offer: OfferResponse; highlight?: OfferSort }) {
  const { t, formatDate, formatPrice } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserName();
  const isAuthor = useAccount().id === offer.performerId;

  return (
    <Card>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
      >
        {(isAuthor || offer.status !== 'pending') && <OfferStatusTag offer={offer} />}
        {highlight && (
          <Tag label={t(`offers.highlight.${highlight}`)} {...HIGHLIGHT_APPEARANCES[highlight]} />
        )}
        <Row wrap gap="md" align="flex-start" justify="flex-end">
          <Avatar user={offer.performer} />
          <Column gap="xxs" style={styles.performer}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {getUserName(offer.performer)}
            </Text>
            {!offer.performer.isDeleted && <Reputation user={offer.performer} />}
          </Column>
          <Column align="flex-end">
            <Text variant="section">{formatPrice(offer.price)}</Text>
            {offer.proposedDate && (
              <Text variant="caption" color="textMuted">
                {formatDate(offer.proposedDate)}
              </Text>
            )}
          </Column>
        </Row>
        {offer.message !== '' && (
          <Text variant="small" color="textSecondary" numberOfLines={3}>
            {offer.message}
          </Text>
        )}
      </Touchable>
      {hasOfferActions(offer) && (
        <CardActions>
          <OfferActions offer={offer} isCompact />
        </CardActions>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  performer: { flexGrow: 1, flexBasis: MIN_PERFORMER_WIDTH },
});
