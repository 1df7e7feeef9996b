import type { Translation } from '../catalog';
import type { settings as source } from '../en/settings';

export const settings: Translation<typeof source> = {};
