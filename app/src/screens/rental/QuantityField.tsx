import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type FieldValues, useController } from 'react-hook-form';
import { TextInput, useWindowDimensions } from 'react-native';

import { FieldError, type FieldProps } from '../../components/forms/FieldFrame';
import { Card } from '../../components/primitives/Card';
import { Column, Row } from '../../components/primitives/Flex';
import { Icon, type IconComponent } from '../../components/primitives/Icon';
import { MAX_FONT_SCALE, Text } from '../../components/primitives/Text';
import { Touchable, type TouchableProps } from '../../components/primitives/Touchable';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { opacity, radius, size, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

const MAX_TEXT_LENGTH = 6;
const DIGIT_WIDTH = 14;

/** Returns the whole number that `text` spells, or 0. */
export function parseQuantity(text: string): number {
  const digits = text.replace(/\s/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : 0;
}

interface QuantityFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  hint: string;
  maximum: number;
}

/** A stepper whose number can also be typed. Its value is the text; convert it with `parseQuantity`. */
export function QuantityField<Values extends FieldValues>({
  control,
  name,
  hint,
  maximum,
}: QuantityFieldProps<Values>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();

  function validateQuantity(text: string): string | undefined {
    const isValid = parseQuantity(text) >= 1 && parseQuantity(text) <= maximum;
    return isValid ? undefined : t('bookings.quantity.invalid', { maximum });
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateQuantity } });
  const quantity = parseQuantity(value);

  return (
    <Column gap="sm">
      <Card style={styles.card}>
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{t('bookings.quantity.label')}</Text>
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        </Column>
        <Row>
          <StepButton
            icon={Minus}
            aria-label={t('bookings.quantity.decrease')}
            disabled={quantity <= 1}
            onPress={() => onChange(String(Math.min(quantity - 1, maximum)))}
          />
          <TextInput
            ref={ref}
            aria-label={t('bookings.quantity.label')}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxLength={MAX_TEXT_LENGTH}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            selectionColor={colors.accent}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            style={[styles.input, { width: (value.length + 1) * DIGIT_WIDTH * fontScale }]}
          />
          <StepButton
            icon={Plus}
            aria-label={t('bookings.quantity.increase')}
            disabled={quantity >= maximum}
            onPress={() => onChange(String(quantity + 1))}
          />
        </Row>
      </Card>
      <FieldError message={error?.message} />
    </Column>
  );
}

function StepButton({ icon, ...props }: TouchableProps & { icon: IconComponent }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, props.disabled && styles.disabled]}>
      <Icon icon={icon} size={size.iconMedium} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  input: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: typography.section.fontFamily,
    fontSize: typography.section.fontSize,
    textAlign: 'center',
  },
  button: {
    padding: (size.touchTarget - size.iconMedium) / 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
  },
  disabled: { opacity: opacity.disabled },
}));
