import type { Translation } from '../catalog';
import type { notifications as source } from '../en/notifications';

export const notifications: Translation<typeof source> = {};
