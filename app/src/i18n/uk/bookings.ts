import type { Translation } from '../catalog';
import type { bookings as source } from '../en/bookings';

export const bookings: Translation<typeof source> = {};
