import type { PropsWithChildren } from 'react';
import { useWatch } from 'react-hook-form';

import type { OfferCreateRequest } from '../../../api/generated';
import { API_LIMITS } from '../../../api/generatedLimits';
import { ConflictBanner } from '../../../components/agenda/ConflictBanner';
import { Button } from '../../../components/controls/Button';
import { DateField } from '../../../components/forms/DateField';
import { FormContent } from '../../../components/forms/FormContent';
import { PriceField } from '../../../components/forms/PriceField';
import { TextField } from '../../../components/forms/TextField';
import { useDraftForm } from '../../../components/forms/useDraftForm';
import { useTranslation } from '../../../i18n/useTranslation';

const LIMITS = API_LIMITS.OfferCreateRequest;

type OfferFormProps = PropsWithChildren<{
  draftKey: string;
  initialValues: Partial<OfferCreateRequest>;
  priceHint?: string;
  submitLabel: string;
  onSubmit: (request: OfferCreateRequest, idempotencyKey: string) => Promise<void>;
}>;

export function OfferForm({
  draftKey,
  initialValues,
  priceHint,
  submitLabel,
  onSubmit,
  children,
}: OfferFormProps) {
  const { t, formatPriceInput, parsePriceInput } = useTranslation();
  const form = useDraftForm({
    draftKey,
    defaultValues: {
      price: formatPriceInput(initialValues.price),
      proposedDate: initialValues.proposedDate ?? null,
      message: initialValues.message ?? '',
    },
  });
  const proposedDate = useWatch({ control: form.control, name: 'proposedDate' });
  const submitOffer = form.createSubmitHandler((values, idempotencyKey) =>
    onSubmit({ ...values, price: parsePriceInput(values.price) ?? 0 }, idempotencyKey),
  );

  return (
    <FormContent
      form={form}
      actions={<Button label={submitLabel} requiresConnection onPress={submitOffer} />}
    >
      {children}
      <PriceField
        control={form.control}
        name="price"
        label={t('offers.editor.price')}
        hint={priceHint}
        limits={LIMITS.price}
        isRequired
      />
      <DateField
        control={form.control}
        name="proposedDate"
        label={t('offers.proposedDate')}
        placeholder={t('orders.anyDate')}
      />
      {proposedDate && <ConflictBanner startDate={proposedDate} endDate={proposedDate} />}
      <TextField
        control={form.control}
        name="message"
        label={t('offers.editor.message')}
        placeholder={t('offers.editor.messagePlaceholder')}
        limits={LIMITS.message}
        multiline
      />
    </FormContent>
  );
}
