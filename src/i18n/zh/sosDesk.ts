import type { sosDesk as english } from '../en/sosDesk';
import type { Translation } from '../translation';

export const sosDesk: Translation<typeof english> = {};
