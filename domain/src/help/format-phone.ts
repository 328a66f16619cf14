import { parsePhoneNumberWithError } from 'libphonenumber-js/min';

/** Groups the digits of an E.164 number, a Georgian national number or a short code. */
export function formatPhone(phone: string): string {
  if (phone.length <= 6) return phone.replace(/^(\d{3})(\d{3})$/, '$1 $2');
  return parsePhoneNumberWithError(phone, 'GE').format(phone.startsWith('+') ? 'INTERNATIONAL' : 'NATIONAL');
}
