import Star from 'lucide-react-native/icons/star';

import type { UserSummary } from '../../api/generated';
import { useTranslation } from '../../i18n/useTranslation';
import { size } from '../../theme/tokens';
import { Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export function Rating({ user }: { user: Pick<UserSummary, 'rating' | 'reviewCount'> }) {
  const { t, formatRating } = useTranslation();
  if (user.rating === null) {
    return (
      <Text variant="caption" color="textMuted">
        {t('common.user.new')}
      </Text>
    );
  }

  const rating = formatRating(user.rating);
  return (
    <Row
      gap="xs"
      accessible
      aria-label={t('common.user.rating', { rating, count: user.reviewCount })}
    >
      <Icon icon={Star} size={size.iconTiny} color="accent" isFilled />
      <Text variant="smallStrong">{rating}</Text>
      <Text variant="caption" color="textMuted">
        ({user.reviewCount})
      </Text>
    </Row>
  );
}
