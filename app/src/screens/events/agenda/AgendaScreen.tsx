import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAgendaQuery, useNextAgendaDate } from '../../../components/agenda/useAgendaQuery';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { TextButton } from '../../../components/controls/TextButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { SkeletonBlock } from '../../../components/feedback/Skeleton';
import { Screen, Toolbar } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useIsNarrowWindow } from '../../../components/layout/useIsNarrowWindow';
import { CardList } from '../../../components/primitives/Card';
import { Column, Row } from '../../../components/primitives/Flex';
import { Tag } from '../../../components/primitives/Tag';
import { Text } from '../../../components/primitives/Text';
import { addDays, getLocalDate, getWeekStart } from '../../../i18n/calendarDates';
import { useTranslation } from '../../../i18n/useTranslation';
import { spacing } from '../../../theme/tokens';
import { BrowseEventsButton } from '../BrowseEventsButton';
import { type AgendaDay, DAYS_PER_WEEK, getConflictLabel, listWeekDays } from './agendaDays';
import { AgendaRow } from './AgendaRows';
import { DayStrip } from './DayStrip';

export function AgendaScreen() {
  const { t, formatDayAndMonth, formatMonthAndYear } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const today = getLocalDate();
  const [selectedDate, setSelectedDate] = useState(today);
  const weekStart = getWeekStart(selectedDate);
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const agendaQuery = useAgendaQuery(weekStart, weekEnd);
  const nextDate = useNextAgendaDate(weekEnd);
  const days = listWeekDays(weekStart, agendaQuery.currentData);
  const listedDays = days.filter(
    ({ date, entries }) => date === selectedDate || (date > selectedDate && entries.length > 0),
  );

  function shiftWeek(weekCount: number) {
    const nextWeekStart = addDays(weekStart, weekCount * DAYS_PER_WEEK);
    setSelectedDate(nextWeekStart === getWeekStart(today) ? today : nextWeekStart);
  }

  const todayButton = (
    <View style={styles.todayButton}>
      <TextButton label={t('agenda.today')} onPress={() => setSelectedDate(today)} />
    </View>
  );
  const nextDateButton = nextDate && (
    <Button
      label={t('agenda.goToDate', { date: formatDayAndMonth(nextDate) })}
      variant="secondary"
      isCompact
      onPress={() => setSelectedDate(nextDate)}
    />
  );

  return (
    <Screen title={t('activity.agenda')} headerActions={selectedDate !== today && todayButton}>
      <Toolbar>
        <Row gap="sm">
          <Text role="heading" variant={isNarrowWindow ? 'section' : 'title'} fill>
            {formatMonthAndYear(selectedDate)}
          </Text>
          <IconButton
            icon={ChevronLeft}
            label={t('agenda.previousWeek')}
            variant="outlined"
            onPress={() => shiftWeek(-1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('agenda.nextWeek')}
            variant="outlined"
            onPress={() => shiftWeek(1)}
          />
        </Row>
        <DayStrip days={days} selectedDate={selectedDate} onSelect={setSelectedDate} />
      </Toolbar>
      {/* The key resets the scroll position, so that the selected day is at the top. */}
      <ScrollContent key={selectedDate} onRefresh={agendaQuery.refetch}>
        <QueryState query={agendaQuery} skeleton={<AgendaSkeleton />}>
          {() =>
            listedDays.every((day) => day.entries.length === 0) ? (
              <EmptyState
                icon={CalendarDays}
                title={t('agenda.empty.title')}
                message={t('agenda.empty.message')}
              >
                {nextDate === null ? <BrowseEventsButton /> : nextDateButton}
              </EmptyState>
            ) : (
              <>
                {listedDays.map((day) => (
                  <DaySection key={day.date} day={day} />
                ))}
                {nextDateButton}
              </>
            )
          }
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}

function DaySection({ day }: { day: AgendaDay }) {
  const { t, formatDayAndMonth, formatWeekday } = useTranslation();
  const { date, entries, hasConflict } = day;

  return (
    <Column gap="sm">
      <Row wrap gap="sm" justify="space-between" style={styles.dayHeading}>
        <Text
          role="heading"
          variant="label"
          color="textMuted"
        >{`${formatWeekday(date)}, ${formatDayAndMonth(date)}`}</Text>
        {hasConflict && <Tag icon={TriangleAlert} tone="danger" label={getConflictLabel(day, t)} />}
      </Row>
      {entries.length === 0 ? (
        <Text variant="small" color="textSecondary">
          {t('agenda.freeDay')}
        </Text>
      ) : (
        <CardList>
          {entries.map((entry) => (
            <AgendaRow key={`${entry.kind}:${entry.linkPath}`} entry={entry} date={date} />
          ))}
        </CardList>
      )}
    </Column>
  );
}

function AgendaSkeleton() {
  return (
    <Column gap="xl">
      {[70, 140, 70].map((height, index) => (
        <Column key={index} gap="md">
          <SkeletonBlock width="35%" height={12} />
          <SkeletonBlock height={height} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  todayButton: { paddingRight: spacing.md },
  dayHeading: { marginTop: spacing.xs },
});
