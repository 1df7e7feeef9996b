import type { Translation } from '../catalog';
import type { equipment as source } from '../en/equipment';

export const equipment: Translation<typeof source> = {};
