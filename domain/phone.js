import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { DomainError } from './errors.js';

/** Returns the E.164 form of `text`. `country` applies when the text has no calling code. */
export function normalizePhone(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC').trim(), {
    defaultCountry: country,
    extract: false,
  });
  if (!phoneNumber?.isValid()) {
    throw new DomainError('INVALID_PHONE', `phone is not a valid number for country ${country}`, { field: 'phone' });
  }
  return phoneNumber.number;
}

export function formatPhone(phone, country) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber.country === country ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}
