import type { Translation } from '../catalog';
import type { cards as source } from '../en/cards';

export const cards: Translation<typeof source> = {};
