import type { Translation } from '../catalog';
import type { services as source } from '../en/services';

export const services: Translation<typeof source> = {};
