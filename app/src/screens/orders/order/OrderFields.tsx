import type { Control } from 'react-hook-form';

import type { OrderResponse, WorkCategory } from '../../../api/generated';
import { API_LIMITS } from '../../../api/generatedLimits';
import { CityField } from '../../../components/cities/CityField';
import { DateField } from '../../../components/forms/DateField';
import { FieldRow } from '../../../components/forms/FieldFrame';
import { PriceRangeField } from '../../../components/forms/PriceField';
import { TextField } from '../../../components/forms/TextField';
import { useDraftForm } from '../../../components/forms/useDraftForm';
import { WORK_CATEGORIES } from '../../../components/listings/categories';
import { CategoryField } from '../../../components/listings/CategoryField';
import { PhotoField } from '../../../components/photos/PhotoField';
import type { CalendarDate } from '../../../i18n/calendarDates';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';

const LIMITS = API_LIMITS.OrderCreateRequest;

interface OrderValues {
  title: string;
  category: WorkCategory | null;
  description: string;
  budgetMin: string;
  budgetMax: string;
  city: string;
  neededDate: CalendarDate | null;
  photos: string[];
}

export function useOrderForm(draftKey: string, order: Partial<OrderResponse>) {
  const { formatPriceInput, parsePriceInput } = useTranslation();
  const account = useAccount();
  const form = useDraftForm<OrderValues>({
    draftKey,
    defaultValues: {
      title: order.title ?? '',
      category: order.category ?? null,
      description: order.description ?? '',
      budgetMin: formatPriceInput(order.budgetMin),
      budgetMax: formatPriceInput(order.budgetMax),
      city: order.city ?? account.city,
      neededDate: order.neededDate ?? null,
      photos: order.photos ?? [],
    },
  });

  function buildRequest(values: OrderValues) {
    return {
      ...values,
      // Validation has required it.
      category: values.category!,
      budgetMin: parsePriceInput(values.budgetMin),
      budgetMax: parsePriceInput(values.budgetMax),
    };
  }

  return { form, buildRequest };
}

export function OrderFields({ control }: { control: Control<OrderValues> }) {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('orders.editor.title')}
        placeholder={t('orders.editor.titlePlaceholder')}
        limits={LIMITS.title}
      />
      <CategoryField control={control} name="category" categories={WORK_CATEGORIES} />
      <TextField
        control={control}
        name="description"
        label={t('orders.editor.description')}
        placeholder={t('orders.editor.descriptionPlaceholder')}
        limits={LIMITS.description}
        multiline
      />
      <PriceRangeField
        control={control}
        minimumName="budgetMin"
        maximumName="budgetMax"
        label={t('orders.budget')}
        hint={t('common.form.optional')}
        limits={LIMITS.budgetMax}
      />
      <FieldRow>
        <CityField control={control} name="city" />
        <DateField
          control={control}
          name="neededDate"
          label={t('orders.neededDate')}
          placeholder={t('orders.anyDate')}
        />
      </FieldRow>
      <PhotoField
        control={control}
        name="photos"
        label={t('photos.label')}
        maxCount={LIMITS.photos.maxItems}
      />
    </>
  );
}
