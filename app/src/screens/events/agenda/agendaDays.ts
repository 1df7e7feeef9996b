import type { AgendaResponse } from '../../../api/generated';
import { addDays, type CalendarDate } from '../../../i18n/calendarDates';
import type { Translate } from '../../../i18n/useTranslation';

export const DAYS_PER_WEEK = 7;

export type AgendaEntry = AgendaResponse['items'][number];

export interface AgendaDay {
  date: CalendarDate;
  entries: AgendaEntry[];
  hasConflict: boolean;
}

/** Groups `agenda` into the seven days from `weekStart`. An entry is listed on each of its days. */
export function listWeekDays(
  weekStart: CalendarDate,
  agenda: AgendaResponse = { items: [], conflictDates: [] },
): AgendaDay[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDays(weekStart, index);
    return {
      date,
      entries: agenda.items.filter((entry) => entry.startDate <= date && date <= entry.endDate),
      hasConflict: agenda.conflictDates.includes(date),
    };
  });
}

export function getConflictLabel({ entries }: AgendaDay, t: Translate): string {
  const jobCount = entries.filter((entry) => entry.isJob).length;
  return jobCount === 2 ? t('agenda.twoJobs') : t('agenda.jobCount', { count: jobCount });
}
