import { addDays, type CalendarDate, getLocalDate } from '../../i18n/calendarDates';
import { useTranslation } from '../../i18n/useTranslation';

/** Returns a function that formats a date as "Today", "Yesterday" or the full date. */
export function useDayLabel() {
  const { t, formatDate } = useTranslation();

  return function getDayLabel(date: CalendarDate): string {
    const today = getLocalDate();
    if (date === today) return t('chat.today');
    return date === addDays(today, -1) ? t('chat.yesterday') : formatDate(date);
  };
}
