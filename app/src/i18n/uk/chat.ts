import type { Translation } from '../catalog';
import type { chat as source } from '../en/chat';

export const chat: Translation<typeof source> = {};
