import { formatPhone } from '../../lib/formatPhone';
import type { Driver } from './queries';

/** The driver's phone number, or else their e-mail. */
export function formatContact({ phone, email }: Driver): string {
  return phone ? formatPhone(phone) : (email ?? '');
}
