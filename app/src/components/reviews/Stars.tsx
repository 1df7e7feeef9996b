import Star from 'lucide-react-native/icons/star';

import { useTranslation } from '../../i18n/useTranslation';
import { size } from '../../theme/tokens';
import { Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';

export const RATINGS = [1, 2, 3, 4, 5] as const;
export type StarRating = (typeof RATINGS)[number];

export function Stars({ rating }: { rating: number }) {
  const { t } = useTranslation();
  return (
    <Row gap="xxs" accessible role="img" aria-label={t('reviews.starCount', { count: rating })}>
      {RATINGS.map((value) => (
        <Icon
          key={value}
          icon={Star}
          size={size.iconTiny}
          color={value <= rating ? 'accent' : 'border'}
          isFilled
        />
      ))}
    </Row>
  );
}
