import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { normalizeSearchTerm } from '../searchTerm.js';

export function getNationalNumber(phone) {
  return parsePhoneNumberFromString(phone).nationalNumber;
}

/** The term to look up in `searchIndex`, or undefined for blank text. A phone number may be typed in any format. */
export function getMemberSearchTerm(searchText, country) {
  const text = searchText.normalize('NFKC').trim();
  if (text === '') return undefined;
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: country, extract: false });
  return phoneNumber?.isValid() ? phoneNumber.nationalNumber : normalizeSearchTerm(text);
}
