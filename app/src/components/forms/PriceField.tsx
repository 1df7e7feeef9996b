import { useState } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerReturn,
} from 'react-hook-form';

import { useTranslation } from '../../i18n/useTranslation';
import { Text } from '../primitives/Text';
import { FieldFrame, type FieldProps, FieldRow } from './FieldFrame';
import { Input } from './Input';

interface PriceLimits {
  exclusiveMinimum?: number;
  maximum: number;
}

function usePriceValidator(limits: PriceLimits, isRequired = false) {
  const { t, formatPrice, parsePriceInput } = useTranslation();

  return function validatePrice(text: string): string | undefined {
    if (text.trim() === '') return isRequired ? t('common.form.required') : undefined;
    const price = parsePriceInput(text);
    if (price === null) return t('common.form.invalidPrice');
    if (price === limits.exclusiveMinimum) return t('common.form.priceNotPositive');
    if (price > limits.maximum)
      return t('common.form.priceTooHigh', { price: formatPrice(limits.maximum) });
    return undefined;
  };
}

interface PriceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  limits: PriceLimits;
  isRequired?: boolean;
  hint?: string;
}

/** Its value is text; convert it with `formatPriceInput` and `parsePriceInput`. */
export function PriceField<Values extends FieldValues>({
  control,
  name,
  label,
  limits,
  isRequired,
  hint,
}: PriceFieldProps<Values>) {
  const controller = useController({
    control,
    name,
    rules: { validate: usePriceValidator(limits, isRequired) },
  });
  return (
    <FieldFrame label={label} hint={hint} error={controller.fieldState.error?.message}>
      <PriceInput controller={controller} label={label} />
    </FieldFrame>
  );
}

interface PriceRangeFieldProps<Values extends FieldValues> extends Omit<
  PriceFieldProps<Values>,
  'name' | 'isRequired'
> {
  minimumName: FieldPath<Values>;
  maximumName: FieldPath<Values>;
}

export function PriceRangeField<Values extends FieldValues>({
  control,
  minimumName,
  maximumName,
  label,
  limits,
  hint,
}: PriceRangeFieldProps<Values>) {
  const { t, parsePriceInput } = useTranslation();
  const validatePrice = usePriceValidator(limits);

  function validateRange(minimumText: string, values: FieldValues): string | undefined {
    const isReversed =
      (parsePriceInput(minimumText) ?? 0) > (parsePriceInput(values[maximumName]) ?? Infinity);
    return isReversed ? t('common.form.minimumExceedsMaximum') : undefined;
  }

  const minimum = useController({
    control,
    name: minimumName,
    rules: { validate: { validatePrice, validateRange } },
  });
  const maximum = useController({
    control,
    name: maximumName,
    rules: { validate: validatePrice, deps: minimumName },
  });

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={(minimum.fieldState.error ?? maximum.fieldState.error)?.message}
    >
      <FieldRow>
        <PriceInput controller={minimum} label={label} prefix={t('common.form.from')} />
        <PriceInput controller={maximum} label={label} prefix={t('common.form.to')} />
      </FieldRow>
    </FieldFrame>
  );
}

interface PriceInputProps<Values extends FieldValues> {
  controller: UseControllerReturn<Values>;
  label: string;
  prefix?: string;
}

/** Shows the text as typed. The form gets it normalized, so its draft parses in either language. */
function PriceInput<Values extends FieldValues>({
  controller,
  label,
  prefix,
}: PriceInputProps<Values>) {
  const { normalizePriceInput } = useTranslation();
  const { ref, value, onChange, onBlur } = controller.field;
  const [typedText, setTypedText] = useState('');
  const isValueTyped = normalizePriceInput(typedText) === value;

  function changeText(text: string) {
    setTypedText(text);
    onChange(normalizePriceInput(text));
  }

  return (
    <Input
      ref={ref}
      aria-label={prefix ? `${label}: ${prefix}` : label}
      inputMode="decimal"
      value={isValueTyped ? typedText : value}
      onChangeText={changeText}
      onBlur={onBlur}
      isInvalid={controller.fieldState.invalid}
      leading={
        prefix && (
          <Text variant="caption" color="textMuted">
            {prefix}
          </Text>
        )
      }
      trailing={<Text>₴</Text>}
    />
  );
}
