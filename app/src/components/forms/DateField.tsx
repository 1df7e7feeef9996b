import Calendar from 'lucide-react-native/icons/calendar';
import { type FieldValues, useController } from 'react-hook-form';

import {
  type CalendarDate,
  getKyivDate,
  getLocalDate,
  getLocalNoon,
} from '../../i18n/calendarDates';
import { useTranslation } from '../../i18n/useTranslation';
import { useOpenSheet } from '../sheets/SheetProvider';
import { DateTimeSheet } from './DateTimeSheet';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** An optional CalendarDate from today on. The server rejects one that has passed since. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  placeholder,
}: FieldProps<Values> & { placeholder: string }) {
  const { formatDate } = useTranslation();
  const openSheet = useOpenSheet();
  const controller = useController({ control, name });
  const date: CalendarDate | null = controller.field.value;
  const { onChange } = controller.field;

  function openPicker() {
    const today = getKyivDate();
    openSheet(
      <DateTimeSheet
        title={label}
        mode="date"
        initialValue={getLocalNoon(date && date > today ? date : today)}
        minimumValue={getLocalNoon(today)}
        onSelect={(instant) => onChange(getLocalDate(instant))}
        onClear={date ? () => onChange(null) : undefined}
      />,
    );
  }

  return (
    <PickerField
      controller={controller}
      label={label}
      valueText={date ? formatDate(date) : undefined}
      placeholder={placeholder}
      icon={Calendar}
      onPress={openPicker}
    />
  );
}
