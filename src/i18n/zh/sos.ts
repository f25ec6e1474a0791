import type { sos as english } from '../en/sos';
import type { Translation } from '../translation';

export const sos: Translation<typeof english> = {};
