import type { Translation } from '../catalog';
import type { profile as source } from '../en/profile';

export const profile: Translation<typeof source> = {};
