import type { FieldValues } from 'react-hook-form';

import { useTranslation } from '../../i18n/useTranslation';
import type { FieldProps } from '../forms/FieldFrame';
import { SelectField } from '../forms/SelectField';
import { type Category, type CategoryAppearances, useCategoryOptions } from './categories';

export function CategoryField<Values extends FieldValues, Key extends Category>({
  categories,
  ...fieldProps
}: Omit<FieldProps<Values>, 'label'> & { categories: CategoryAppearances<Key> }) {
  const { t } = useTranslation();
  const options = useCategoryOptions(categories);
  return <SelectField {...fieldProps} label={t('listings.category')} options={options} />;
}
