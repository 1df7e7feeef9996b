import { useState } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/AppServices';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { Button } from '../controls/Button';
import { TextButton } from '../controls/TextButton';
import { Column } from '../primitives/Flex';
import { Sheet } from '../sheets/Sheet';
import { useCloseSheet } from '../sheets/SheetProvider';

interface DateTimeSheetProps extends Pick<
  DateTimePickerProps,
  'mode' | 'minimumValue' | 'onClear'
> {
  title: string;
  initialValue: number;
  onSelect: (value: number) => void;
}

/** Shows the platform's date or time picker: inside a sheet on iOS, as a dialog on Android. */
export function DateTimeSheet({
  title,
  initialValue,
  onSelect,
  onClear,
  ...pickerProps
}: DateTimeSheetProps) {
  const { t } = useTranslation();
  const { Picker, presentation } = useServices().dateTimePicker;
  const closeSheet = useCloseSheet();
  const [value, setValue] = useState(initialValue);

  function selectValue(selectedValue: number) {
    closeSheet();
    onSelect(selectedValue);
  }

  function clearValue() {
    closeSheet();
    onClear?.();
  }

  if (presentation === 'dialog') {
    return (
      <Picker
        {...pickerProps}
        value={value}
        onChange={selectValue}
        onClear={onClear && clearValue}
        onDismiss={closeSheet}
      />
    );
  }
  return (
    <Sheet
      title={title}
      headerAction={onClear && <TextButton label={t('common.clear')} onPress={clearValue} />}
      footer={<Button label={t('common.done')} onPress={() => selectValue(value)} />}
    >
      <Column align="center">
        <Picker {...pickerProps} value={value} onChange={setValue} />
      </Column>
    </Sheet>
  );
}
