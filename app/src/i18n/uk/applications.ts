import type { Translation } from '../catalog';
import type { applications as source } from '../en/applications';

export const applications: Translation<typeof source> = {};
