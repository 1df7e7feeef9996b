import { View } from 'react-native';

import { Row } from '../../../components/primitives/Flex';
import { Text } from '../../../components/primitives/Text';
import { Touchable } from '../../../components/primitives/Touchable';
import { type CalendarDate, getLocalDate } from '../../../i18n/calendarDates';
import { joinDetails } from '../../../i18n/joinDetails';
import { useTranslation } from '../../../i18n/useTranslation';
import { createStyles } from '../../../theme/createStyles';
import { radius, spacing } from '../../../theme/tokens';
import { type AgendaDay, getConflictLabel } from './agendaDays';

const DOT_SIZE = 6;

interface DayStripProps {
  days: AgendaDay[];
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function DayStrip({ days, selectedDate, onSelect }: DayStripProps) {
  return (
    <Row role="tablist" gap="xs">
      {days.map((day) => (
        <DayCell
          key={day.date}
          day={day}
          isSelected={day.date === selectedDate}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </Row>
  );
}

interface DayCellProps {
  day: AgendaDay;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ day, isSelected, onPress }: DayCellProps) {
  const { t, formatDayAndMonth, formatShortWeekday, formatWeekday } = useTranslation();
  const styles = useStyles();
  const { date, entries, hasConflict } = day;
  const isToday = date === getLocalDate();
  const dotStyle = [styles.dot, hasConflict && !isSelected && styles.conflictDot];

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={joinDetails(
        `${formatWeekday(date)}, ${formatDayAndMonth(date)}`,
        entries.length > 0 && t('agenda.entryCount', { count: entries.length }),
        hasConflict && getConflictLabel(day, t),
      )}
      hitSlop={spacing.xxs}
      onPress={onPress}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text variant="caption" color={isSelected ? 'textInverse' : 'textSecondary'}>
        {formatShortWeekday(date)}
      </Text>
      <Text variant="price" color={isSelected ? 'textInverse' : 'text'}>
        {Number(date.slice(-2))}
      </Text>
      <Row gap="xxs" style={styles.dots}>
        {entries.length > 0 && <View style={dotStyle} />}
        {hasConflict && <View style={dotStyle} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  today: { borderColor: colors.text },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  dots: { height: DOT_SIZE },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  conflictDot: { backgroundColor: colors.dangerText },
}));
