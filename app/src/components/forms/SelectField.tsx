import { type FieldValues, useController } from 'react-hook-form';

import { useTranslation } from '../../i18n/useTranslation';
import { type Option, OptionsSheet } from '../sheets/OptionsSheet';
import { useOpenSheet } from '../sheets/SheetProvider';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<string>[];
}

/** A required choice of one of `options`. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: SelectFieldProps<Values>) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const controller = useController({
    control,
    name,
    rules: { required: t('common.form.choiceRequired') },
  });
  const { value, onChange } = controller.field;
  const selectedOption = options.find((option) => option.value === value);

  return (
    <PickerField
      controller={controller}
      label={label}
      valueText={selectedOption?.label}
      placeholder={t('common.form.choose')}
      icon={selectedOption?.icon}
      hasChevron
      onPress={() =>
        openSheet(
          <OptionsSheet title={label} options={options} value={value} onSelect={onChange} />,
        )
      }
    />
  );
}
