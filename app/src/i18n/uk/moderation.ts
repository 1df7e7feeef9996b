import type { Translation } from '../catalog';
import type { moderation as source } from '../en/moderation';

export const moderation: Translation<typeof source> = {};
