import type { Translation } from '../catalog';
import type { photos as source } from '../en/photos';

export const photos: Translation<typeof source> = {};
