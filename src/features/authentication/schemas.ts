import type { CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

import { i18n } from '../../i18n';
import { countCharacters } from '../../lib/formatText';
import { buildTextSchema } from '../../lib/textSchema';
import { normalizeTypedText } from '../../lib/typedText';
import constraints from '../../services/api/constraints.json';
import { parseIdentifier } from './identifiers';

const t = i18n.getFixedT(null, 'authentication', 'validation');

export const passwordLimits = constraints.Registration.password;

export const nameSchema = buildTextSchema(constraints.Registration.name.maxLength, () =>
  t('nameRequired'),
);

export const currentPasswordSchema = z.string().min(1, { error: () => t('passwordRequired') });

export const newPasswordSchema = z
  .string()
  .refine((password) => countCharacters(password) >= passwordLimits.minLength, {
    error: () => t('passwordTooShort', passwordLimits),
  })
  // The upper limit is bcrypt's, so it counts UTF-8 bytes.
  .refine((password) => new TextEncoder().encode(password).length <= passwordLimits.maxLength, {
    error: () => t('passwordTooLong'),
  });

export const resetCodeSchema = z
  .string()
  .overwrite((text) => normalizeTypedText(text).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, { error: () => t('codeInvalid') });

/** Outputs a lower-case e-mail address or an E.164 phone number. */
export function buildIdentifierSchema(defaultCountry: CountryCode): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, { error: () => t('identifierRequired') })
    .transform((text) => parseIdentifier(text, defaultCountry))
    .pipe(z.string({ error: () => t('identifierInvalid') }));
}
