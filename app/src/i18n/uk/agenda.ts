import type { Translation } from '../catalog';
import type { agenda as source } from '../en/agenda';

export const agenda: Translation<typeof source> = {
  addToCalendar: 'Додати в календар',
};
