import type { EquipmentCreateRequest, EquipmentResponse } from '../../../api/generated';
import { API_LIMITS } from '../../../api/generatedLimits';
import { CityField } from '../../../components/cities/CityField';
import { Button } from '../../../components/controls/Button';
import { FieldRow } from '../../../components/forms/FieldFrame';
import { FormContent } from '../../../components/forms/FormContent';
import { PriceField } from '../../../components/forms/PriceField';
import { TextField } from '../../../components/forms/TextField';
import { useDraftForm } from '../../../components/forms/useDraftForm';
import { EQUIPMENT_CATEGORIES } from '../../../components/listings/categories';
import { CategoryField } from '../../../components/listings/CategoryField';
import { PhotoField } from '../../../components/photos/PhotoField';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';
import { parseQuantity, QuantityField } from '../QuantityField';

const LIMITS = API_LIMITS.EquipmentCreateRequest;

interface EquipmentFormProps {
  /** The equipment to edit. */
  equipment?: EquipmentResponse;
  submitLabel: string;
  onSubmit: (request: EquipmentCreateRequest, idempotencyKey: string) => Promise<void>;
}

export function EquipmentForm({ equipment, submitLabel, onSubmit }: EquipmentFormProps) {
  const { t, formatPriceInput, parsePriceInput } = useTranslation();
  const account = useAccount();
  const form = useDraftForm({
    draftKey: `equipment:${equipment?.id ?? 'new'}`,
    defaultValues: {
      name: equipment?.name ?? '',
      category: equipment?.category ?? null,
      description: equipment?.description ?? '',
      dailyPrice: formatPriceInput(equipment?.dailyPrice),
      deposit: formatPriceInput(equipment?.deposit),
      quantity: String(equipment?.quantity ?? 1),
      city: equipment?.city ?? account.city,
      photos: equipment?.photos ?? [],
    },
  });
  const { control } = form;

  const submitEquipment = form.createSubmitHandler((values, idempotencyKey) => {
    const request = {
      ...values,
      // Validation has required it.
      category: values.category!,
      dailyPrice: parsePriceInput(values.dailyPrice) ?? 0,
      deposit: parsePriceInput(values.deposit) ?? 0,
      quantity: parseQuantity(values.quantity),
    };
    return onSubmit(request, idempotencyKey);
  });

  return (
    <FormContent
      form={form}
      actions={<Button label={submitLabel} requiresConnection onPress={submitEquipment} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('equipment.editor.name')}
        placeholder={t('equipment.editor.namePlaceholder')}
        limits={LIMITS.name}
      />
      <CategoryField control={control} name="category" categories={EQUIPMENT_CATEGORIES} />
      <TextField
        control={control}
        name="description"
        label={t('equipment.editor.description')}
        placeholder={t('equipment.editor.descriptionPlaceholder')}
        limits={LIMITS.description}
        multiline
      />
      <FieldRow>
        <PriceField
          control={control}
          name="dailyPrice"
          label={t('equipment.editor.dailyPrice')}
          limits={LIMITS.dailyPrice}
          isRequired
        />
        <PriceField
          control={control}
          name="deposit"
          label={t('equipment.deposit')}
          limits={LIMITS.deposit}
        />
      </FieldRow>
      <QuantityField
        control={control}
        name="quantity"
        hint={t('equipment.editor.quantityHint')}
        maximum={LIMITS.quantity.maximum}
      />
      <CityField control={control} name="city" />
      <PhotoField
        control={control}
        name="photos"
        label={t('photos.label')}
        maxCount={LIMITS.photos.maxItems}
      />
    </FormContent>
  );
}
