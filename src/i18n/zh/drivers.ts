import type { drivers as english } from '../en/drivers';
import type { Translation } from '../translation';

export const drivers: Translation<typeof english> = {};
