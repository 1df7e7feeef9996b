import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { LOCALES } from '../i18n/language';
import { useTranslation } from '../i18n/useTranslation';
import { useColors } from '../theme/useColors';

/** Instants are epoch milliseconds, shown in the device's time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: number;
  minimumValue?: number;
  onChange: (value: number) => void;
  /** Called by a `dialog` only. */
  onDismiss?: () => void;
  /** Adds a Clear button to a `dialog`. */
  onClear?: () => void;
}

export interface DateTimePickerService {
  /** A `dialog` has its own buttons and calls `onChange` once; an `inline` picker needs a sheet. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function DevicePicker({
  mode,
  value,
  minimumValue,
  onChange,
  onDismiss,
  onClear,
}: DateTimePickerProps) {
  const { t, language } = useTranslation();
  const colors = useColors();
  const sharedProps = {
    mode,
    value: new Date(value),
    minimumDate: minimumValue === undefined ? undefined : new Date(minimumValue),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  return Platform.OS === 'ios' ? (
    <NativeDateTimePicker
      {...sharedProps}
      display={IOS_DISPLAYS[mode]}
      locale={LOCALES[language]}
      accentColor={colors.accentText}
    />
  ) : (
    <NativeDateTimePicker
      {...sharedProps}
      is24Hour={language === 'uk'}
      neutralButton={onClear && { label: t('common.clear') }}
      onNeutralButtonPress={onClear}
      onDismiss={onDismiss}
    />
  );
}

export const deviceDateTimePicker: DateTimePickerService = {
  presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  Picker: DevicePicker,
};
