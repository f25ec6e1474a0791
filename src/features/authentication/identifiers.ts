import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

import { normalizeTypedText } from '../../lib/typedText';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function isEmail(identifier: string): boolean {
  return identifier.includes('@');
}

/** Returns the lower-case address, or undefined if `text` is not an e-mail address. */
export function parseEmail(text: string): string | undefined {
  const email = normalizeTypedText(text).toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : undefined;
}

/** Returns the E.164 number, or undefined if `text` is not a complete phone number. */
export function parsePhone(text: string, defaultCountry: CountryCode): string | undefined {
  const phone = parsePhoneNumberFromString(normalizeTypedText(text), {
    defaultCountry,
    extract: false,
  });
  // `isValid` would reject number ranges that are newer than the bundled metadata.
  return phone?.isPossible() ? phone.number : undefined;
}

export function parseIdentifier(text: string, defaultCountry: CountryCode): string | undefined {
  return parseEmail(text) ?? parsePhone(text, defaultCountry);
}
