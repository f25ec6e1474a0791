import type { authentication as english } from '../en/authentication';
import type { Translation } from '../translation';

export const authentication: Translation<typeof english> = {};
