import type { Translation } from '../catalog';
import type { discover as source } from '../en/discover';

export const discover: Translation<typeof source> = {};
