import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** "+1 312 555 0142" for the E.164 number "+13125550142". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
