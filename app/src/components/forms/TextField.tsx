import { type FieldValues, useController } from 'react-hook-form';

import { type Translate, useTranslation } from '../../i18n/useTranslation';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

const COUNTER_THRESHOLD = 0.8;

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

/** Counts as the server does: code points, without surrounding whitespace. */
function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function validateText(
  text: string,
  { minLength = 0, maxLength }: TextLimits,
  t: Translate,
): string | undefined {
  const length = countCharacters(text);
  if (length === 0 && minLength > 0) return t('common.form.required');
  if (length < minLength) return t('common.form.tooShort', { count: minLength });
  if (length > maxLength) return t('common.form.tooLong', { count: maxLength });
  return undefined;
}

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  InputProps & { limits: TextLimits; hint?: string };

/** Text over the limit gets an error instead of being cut, so a long paste loses nothing. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  limits,
  hint,
  ...inputProps
}: TextFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { validate: (text) => validateText(text, limits, t) },
  });
  const length = countCharacters(value);
  const isNearLimit = length > limits.maxLength * COUNTER_THRESHOLD;

  return (
    <FieldFrame
      label={label}
      hint={isNearLimit ? `${length} / ${limits.maxLength}` : hint}
      error={error?.message}
    >
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}
