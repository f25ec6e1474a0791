import type { alarms as english } from '../en/alarms';
import type { Translation } from '../translation';

export const alarms: Translation<typeof english> = {};
