import type { Translation } from '../catalog';
import type { reviews as source } from '../en/reviews';

export const reviews: Translation<typeof source> = {};
