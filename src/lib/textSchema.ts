import { z } from 'zod';

import { i18n } from '../i18n';
import { countCharacters } from './formatText';

/** Trimmed text, which may be empty. */
export function buildOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, {
      error: () => i18n.t('tooLong', { maxLength }),
    });
}

/** Required, trimmed text. `getRequiredMessage` runs at validation, in the language then in use. */
export function buildTextSchema(maxLength: number, getRequiredMessage: () => string): z.ZodString {
  return buildOptionalTextSchema(maxLength).min(1, { error: getRequiredMessage });
}
