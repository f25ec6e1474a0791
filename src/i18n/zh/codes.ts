import type { codes as english } from '../en/codes';
import type { Translation } from '../translation';

export const codes: Translation<typeof english> = {};
