import type { plateSearch as english } from '../en/plateSearch';
import type { Translation } from '../translation';

export const plateSearch: Translation<typeof english> = {};
