import type { Translation } from '../catalog';
import type { events as source } from '../en/events';

export const events: Translation<typeof source> = {};
