import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type Control, useController, type UseControllerReturn } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import type { EventResponse } from '../../../api/generated';
import { DateTimeSheet } from '../../../components/forms/DateTimeSheet';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { PickerButton } from '../../../components/forms/PickerField';
import { Row } from '../../../components/primitives/Flex';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useTranslation } from '../../../i18n/useTranslation';
import {
  combineDateAndTime,
  DEFAULT_DURATION_MILLISECONDS,
  getDefaultStart,
  isPastInstant,
} from './eventTimes';
import type { EventValues } from './useEventForm';

interface ScheduleFieldsProps {
  control: Control<EventValues>;
  /** The event being edited. Its unchanged times may be in the past. */
  savedEvent?: EventResponse;
}

export function ScheduleFields({ control, savedEvent }: ScheduleFieldsProps) {
  const { t } = useTranslation();

  function validateInstant(instant: number | null, savedInstant: number | undefined) {
    if (instant === null) return t('events.editor.timeRequired');
    if (instant !== savedInstant && isPastInstant(instant)) return t('events.editor.timeInPast');
    return undefined;
  }

  function validateEnd(endsAt: number | null, { startsAt }: EventValues) {
    if (startsAt !== null && endsAt !== null && endsAt <= startsAt) {
      return t('events.editor.endBeforeStart');
    }
    return validateInstant(endsAt, savedEvent?.endsAt);
  }

  const start = useController({
    control,
    name: 'startsAt',
    rules: {
      deps: 'endsAt',
      validate: (startsAt) => validateInstant(startsAt, savedEvent?.startsAt),
    },
  });
  const end = useController({ control, name: 'endsAt', rules: { validate: validateEnd } });
  const pickerStart = start.field.value ?? getDefaultStart();
  const pickerEnd = end.field.value ?? pickerStart + DEFAULT_DURATION_MILLISECONDS;

  /** Moves the end by the same amount, unless the user chose it before choosing a start. */
  function changeStart(startsAt: number) {
    const isEndChosenFirst = start.field.value === null && end.field.value !== null;
    start.field.onChange(startsAt);
    if (!isEndChosenFirst && pickerEnd > pickerStart) {
      end.field.onChange(startsAt + (pickerEnd - pickerStart));
    }
  }

  return (
    <>
      <InstantField controller={start} pickerValue={pickerStart} onChange={changeStart} />
      <InstantField controller={end} pickerValue={pickerEnd} onChange={end.field.onChange} />
    </>
  );
}

interface InstantFieldProps {
  controller:
    UseControllerReturn<EventValues, 'startsAt'> | UseControllerReturn<EventValues, 'endsAt'>;
  /** The field's value or, while it is empty, a suggestion. */
  pickerValue: number;
  onChange: (instant: number) => void;
}

function InstantField({
  controller: { field, fieldState },
  pickerValue,
  onChange,
}: InstantFieldProps) {
  const { t, formatDate, formatTime } = useTranslation();
  const openSheet = useOpenSheet();
  const { fontScale } = useWindowDimensions();
  const { name, ref, value } = field;
  const pickers = [
    { mode: 'date', icon: Calendar, formatValue: formatDate, minWidth: 200 },
    { mode: 'time', icon: Clock, formatValue: formatTime, minWidth: 132 },
  ] as const;

  function openPicker(mode: 'date' | 'time') {
    openSheet(
      <DateTimeSheet
        title={t(`events.editor.${name}.${mode}`)}
        mode={mode}
        initialValue={pickerValue}
        onSelect={(instant) =>
          onChange(combineDateAndTime({ date: pickerValue, time: pickerValue, [mode]: instant }))
        }
      />,
    );
  }

  return (
    <FieldFrame
      label={t(`events.editor.${name}.label`)}
      error={fieldState.error?.message}
      focusRef={ref}
    >
      <Row wrap gap="sm">
        {pickers.map(({ mode, icon, formatValue, minWidth }) => (
          <View key={mode} style={{ flexGrow: 1, flexBasis: minWidth * fontScale }}>
            <PickerButton
              label={t(`events.editor.${name}.${mode}`)}
              valueText={value === null ? undefined : formatValue(value)}
              placeholder={t(`events.editor.${mode}`)}
              icon={icon}
              isInvalid={fieldState.invalid}
              onPress={() => openPicker(mode)}
            />
          </View>
        ))}
      </Row>
    </FieldFrame>
  );
}
