import { getLocalDate } from '@sprava/app/src/i18n/calendarDates';
import type { DateTimePickerProps } from '@sprava/app/src/services/dateTimePicker';
import { radius, spacing } from '@sprava/app/src/theme/tokens';
import { fontFamily } from '@sprava/app/src/theme/typography';
import { useThemeName } from '@sprava/app/src/theme/useColors';

export function PreviewDateTimePicker({
  mode,
  value,
  minimumValue,
  onChange,
}: DateTimePickerProps) {
  const colorScheme = useThemeName();
  const parts = { date: getLocalDate(value), time: new Date(value).toTimeString().slice(0, 5) };

  function changePart(text: string) {
    const changedParts = { ...parts, [mode]: text };
    if (text) onChange(Date.parse(`${changedParts.date}T${changedParts.time}`));
  }

  return (
    <input
      type={mode}
      defaultValue={parts[mode]}
      min={mode === 'date' && minimumValue ? getLocalDate(minimumValue) : undefined}
      onChange={(event) => changePart(event.target.value)}
      style={{
        colorScheme,
        padding: spacing.md,
        border: '1px solid',
        borderRadius: radius.field,
        font: `20px ${fontFamily.regular}`,
      }}
    />
  );
}
