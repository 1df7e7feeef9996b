import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
// The package's index also imports moment.
import Calendar from 'react-native-calendars/src/calendar';

import { addDays, type CalendarDate, getKyivDate, getWeekStart } from '../../i18n/calendarDates';
import { useTranslation } from '../../i18n/useTranslation';
import { size, spacing } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { Card } from '../primitives/Card';
import { Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { CalendarDay, type DayNote } from './CalendarDay';
import {
  type DateRange,
  getMonthStart,
  getNextMonthStart,
  getPreviousMonthStart,
  selectDate,
} from './dateRange';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: spacing.xxs };

// The library memoizes each day by its props, so a day gets its current content from a context.
const RenderDayContext = createContext<(date: CalendarDate) => ReactNode>(() => null);

interface RangeCalendarProps {
  range: DateRange | null;
  onChange: (range: DateRange) => void;
  maximumDate?: CalendarDate;
  getDayNote?: (date: CalendarDate) => DayNote | undefined;
  /** Called instead of `onChange` for a day whose note has `isUnavailable`. */
  onUnavailablePress?: (date: CalendarDate) => void;
}

/** A card with one month, in which two taps select a range of days from today on. */
export function RangeCalendar({
  range,
  onChange,
  maximumDate,
  getDayNote,
  onUnavailablePress,
}: RangeCalendarProps) {
  const { t, formatMonthAndYear } = useTranslation();
  const today = getKyivDate();
  const [monthStart, setMonthStart] = useState(getMonthStart(range?.startDate ?? today));
  const nextMonthStart = getNextMonthStart(monthStart);

  function exceedsMaximum(date: CalendarDate): boolean {
    return maximumDate !== undefined && date > maximumDate;
  }

  function renderDay(date: CalendarDate) {
    const note = getDayNote?.(date);
    return (
      <CalendarDay
        date={date}
        range={range}
        note={note}
        isDisabled={date < today || exceedsMaximum(date)}
        onPress={() =>
          note?.isUnavailable ? onUnavailablePress?.(date) : onChange(selectDate(range, date))
        }
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.arrow}>
          {monthStart > today && (
            <IconButton
              icon={ChevronLeft}
              label={t('bookings.calendar.previousMonth')}
              onPress={() => setMonthStart(getPreviousMonthStart(monthStart))}
            />
          )}
        </View>
        <Text role="heading" aria-live="polite" variant="bodyStrong" align="center" fill>
          {formatMonthAndYear(monthStart)}
        </Text>
        <View style={styles.arrow}>
          {!exceedsMaximum(nextMonthStart) && (
            <IconButton
              icon={ChevronRight}
              label={t('bookings.calendar.nextMonth')}
              onPress={() => setMonthStart(nextMonthStart)}
            />
          )}
        </View>
      </Row>
      <RenderDayContext value={renderDay}>
        {/* Without the key, the library would announce a change of month in English. */}
        <Calendar
          key={monthStart}
          current={monthStart}
          firstDay={MONDAY}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={WeekdayRow}
          dayComponent={DaySlot}
        />
      </RenderDayContext>
    </Card>
  );
}

function DaySlot({ date }: { date?: { dateString: CalendarDate } }) {
  const renderDay = use(RenderDayContext);
  return date && renderDay(date.dateString);
}

function WeekdayRow() {
  const { formatShortWeekday } = useTranslation();
  const monday = getWeekStart(getKyivDate());

  return (
    <Row aria-hidden style={styles.weekdays}>
      {Array.from({ length: 7 }, (_, index) => (
        <Text key={index} variant="caption" color="textMuted" align="center" fill>
          {formatShortWeekday(addDays(monday, index))}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs, paddingBottom: spacing.sm },
  arrow: { width: size.touchTarget, height: size.touchTarget },
  weekdays: { paddingBottom: spacing.xs },
});
