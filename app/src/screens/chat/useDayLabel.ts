import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { addDays, type CalendarDate, getLocalDate } from '../../i18n/calendarDates';
import { useTranslation } from '../../i18n/useTranslation';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns the device's date, and re-renders if the app resumes on a later day. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToAppState, getLocalDate);
}

/** Returns a function that formats a date as "Today", "Yesterday" or the full date. */
export function useDayLabel() {
  const { t, formatDate } = useTranslation();
  const today = useToday();

  return function getDayLabel(date: CalendarDate): string {
    if (date === today) return t('chat.today');
    return date === addDays(today, -1) ? t('chat.yesterday') : formatDate(date);
  };
}
