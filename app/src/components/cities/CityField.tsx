import MapPin from 'lucide-react-native/icons/map-pin';
import { type FieldValues, useController } from 'react-hook-form';

import { useTranslation } from '../../i18n/useTranslation';
import type { FieldProps } from '../forms/FieldFrame';
import { PickerField } from '../forms/PickerField';
import { useOpenSheet } from '../sheets/SheetProvider';
import { useCityName } from './cityNames';
import { CitySheet } from './CitySheet';

export function CityField<Values extends FieldValues>({
  control,
  name,
}: Omit<FieldProps<Values>, 'label'>) {
  const { t } = useTranslation();
  const getCityName = useCityName();
  const openSheet = useOpenSheet();
  const controller = useController({
    control,
    name,
    rules: { required: t('common.city.required') },
  });
  const { value, onChange } = controller.field;

  return (
    <PickerField
      controller={controller}
      label={t('common.city.label')}
      valueText={getCityName(value)}
      placeholder={t('common.form.choose')}
      icon={MapPin}
      onPress={() => openSheet(<CitySheet onSelect={onChange} />)}
    />
  );
}
