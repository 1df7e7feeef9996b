import type { PriceUnit, ServiceCreateRequest, ServiceResponse } from '../../api/generated';
import { API_LIMITS } from '../../api/generatedLimits';
import { CityField } from '../../components/cities/CityField';
import { Button } from '../../components/controls/Button';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormContent } from '../../components/forms/FormContent';
import { PriceField } from '../../components/forms/PriceField';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { WORK_CATEGORIES } from '../../components/listings/categories';
import { CategoryField } from '../../components/listings/CategoryField';
import { PhotoField } from '../../components/photos/PhotoField';
import { Column } from '../../components/primitives/Flex';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';

const LIMITS = API_LIMITS.ServiceCreateRequest;
const PRICE_UNITS: PriceUnit[] = ['hour', 'day', 'project'];

interface ServiceFormProps {
  /** The service to edit; without it the form starts empty. */
  service?: ServiceResponse;
  onSubmit: (request: ServiceCreateRequest, idempotencyKey: string) => Promise<void>;
}

export function ServiceForm({ service, onSubmit }: ServiceFormProps) {
  const { t, formatPriceInput, parsePriceInput } = useTranslation();
  const account = useAccount();
  const unitOptions = PRICE_UNITS.map((unit) => ({
    value: unit,
    label: t(`services.units.${unit}`),
  }));
  const form = useDraftForm({
    draftKey: `service:${service?.id ?? 'new'}`,
    defaultValues: {
      title: service?.title ?? '',
      category: service?.category ?? null,
      description: service?.description ?? '',
      price: formatPriceInput(service?.price || null),
      priceUnit: service?.priceUnit ?? 'hour',
      city: service?.city ?? account.city,
      photos: service?.photos ?? [],
    },
  });
  const { control } = form;

  const submitService = form.createSubmitHandler((values, idempotencyKey) =>
    // Validation has required the category.
    onSubmit(
      { ...values, category: values.category!, price: parsePriceInput(values.price) ?? 0 },
      idempotencyKey,
    ),
  );

  return (
    <FormContent
      form={form}
      actions={
        <Button
          label={t(service ? 'common.save' : 'common.publish')}
          requiresConnection
          onPress={submitService}
        />
      }
    >
      <PhotoField
        control={control}
        name="photos"
        label={t('photos.label')}
        maxCount={LIMITS.photos.maxItems}
      />
      <TextField
        control={control}
        name="title"
        label={t('services.editor.title')}
        placeholder={t('services.editor.titlePlaceholder')}
        limits={LIMITS.title}
      />
      <CategoryField control={control} name="category" categories={WORK_CATEGORIES} />
      <TextField
        control={control}
        name="description"
        label={t('services.editor.description')}
        placeholder={t('services.editor.descriptionPlaceholder')}
        limits={LIMITS.description}
        multiline
      />
      <Column gap="sm">
        <FieldRow>
          <PriceField
            control={control}
            name="price"
            label={t('services.editor.price')}
            limits={LIMITS.price}
          />
          <SelectField
            control={control}
            name="priceUnit"
            label={t('services.editor.priceUnit')}
            options={unitOptions}
          />
        </FieldRow>
        <Text variant="caption" color="textMuted">
          {t('services.editor.priceHint')}
        </Text>
      </Column>
      <CityField control={control} name="city" />
    </FormContent>
  );
}
