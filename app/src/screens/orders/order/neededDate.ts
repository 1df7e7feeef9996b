import type { OrderResponse } from '../../../api/generated';
import { getKyivDate } from '../../../i18n/calendarDates';

export function hasPastDate({ neededDate }: OrderResponse): boolean {
  return neededDate !== null && neededDate < getKyivDate();
}
