import Star from 'lucide-react-native/icons/star';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldFrame, type FieldProps } from '../../components/forms/FieldFrame';
import { Card } from '../../components/primitives/Card';
import { Row } from '../../components/primitives/Flex';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { RATINGS, type StarRating } from '../../components/reviews/Stars';
import { useTranslation } from '../../i18n/useTranslation';
import { spacing } from '../../theme/tokens';

const STAR_SIZE = 40;

export function RatingField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { required: t('reviews.form.ratingRequired') } });
  const selectedRating: StarRating | null = value;

  return (
    <FieldFrame label={label} error={error?.message} focusRef={ref}>
      <Card style={styles.card}>
        <Row role="radiogroup" aria-label={label}>
          {RATINGS.map((rating) => {
            const isFilled = rating <= (selectedRating ?? 0);
            return (
              <Touchable
                key={rating}
                role="radio"
                aria-label={t('reviews.starCount', { count: rating })}
                aria-checked={rating === selectedRating}
                onPress={() => onChange(rating)}
                style={styles.star}
              >
                <Icon
                  icon={Star}
                  size={STAR_SIZE}
                  color={isFilled ? 'accent' : 'borderStrong'}
                  isFilled={isFilled}
                />
              </Touchable>
            );
          })}
        </Row>
        <Text variant="smallStrong" color={selectedRating ? 'text' : 'textMuted'}>
          {t(
            selectedRating ? `reviews.ratingNames.stars${selectedRating}` : 'reviews.form.tapStar',
          )}
        </Text>
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
  star: { padding: spacing.xs },
});
