import type { CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

import { i18n } from '../../i18n';
import type { User } from '../../services/SessionStore';
import { parseEmail, parsePhone } from '../authentication/identifiers';
import { nameSchema } from '../authentication/schemas';

type ProfileValues = Record<'name' | 'phone' | 'email' | 'password', string>;
type Profile = Pick<User, 'name' | 'phone' | 'email'> & { password: string };

/** Compares normalised values, so that another spelling of the same identifier is no change. */
export function hasIdentifierChange(
  user: User,
  phone: string,
  email: string,
  defaultCountry: CountryCode,
): boolean {
  return (
    (parsePhone(phone, defaultCountry) ?? phone.trim()) !== (user.phone ?? '') ||
    (parseEmail(email) ?? email.trim()) !== (user.email ?? '')
  );
}

/** Outputs null for blank text, which removes the identifier from the account. */
function buildOptionalIdentifierSchema(
  parseText: (text: string) => string | undefined,
  invalidMessage: string,
): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : parseText(text)))
    .pipe(z.string({ error: invalidMessage }).nullable());
}

export function buildProfileSchema(
  user: User,
  defaultCountry: CountryCode,
): z.ZodType<Profile, ProfileValues> {
  return z
    .object({
      name: nameSchema,
      phone: buildOptionalIdentifierSchema(
        (text) => parsePhone(text, defaultCountry),
        i18n.t('profile.phoneInvalid', { ns: 'account' }),
      ),
      email: buildOptionalIdentifierSchema(
        parseEmail,
        i18n.t('profile.emailInvalid', { ns: 'account' }),
      ),
      password: z.string(),
    })
    .refine(({ phone, email }) => phone !== null || email !== null, {
      path: ['email'],
      error: i18n.t('identifier_required', { ns: 'errors' }),
    })
    .refine(
      ({ phone, email, password }) =>
        password !== '' || (phone === user.phone && email === user.email),
      {
        path: ['password'],
        error: i18n.t('validation.passwordRequired', { ns: 'authentication' }),
      },
    );
}
