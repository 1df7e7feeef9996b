import { addDays, getLocalDate, getLocalNoon } from '../../../i18n/calendarDates';

const MINUTE_MILLISECONDS = 60_000;
const DEFAULT_START_HOUR = 18;

export const DEFAULT_DURATION_MILLISECONDS = 180 * MINUTE_MILLISECONDS;

/** Returns the instant that an empty start picker shows: tomorrow evening. */
export function getDefaultStart(): number {
  return new Date(getLocalNoon(addDays(getLocalDate(), 1))).setHours(DEFAULT_START_HOUR);
}

/** Combines the local day of the instant `date` with the local hour and minute of the instant `time`. */
export function combineDateAndTime({ date, time }: { date: number; time: number }): number {
  const clock = new Date(time);
  return new Date(date).setHours(clock.getHours(), clock.getMinutes(), 0, 0);
}

/** Time pickers have no seconds, so the current minute counts as the present. */
export function isPastInstant(instant: number): boolean {
  return instant + MINUTE_MILLISECONDS <= Date.now();
}
