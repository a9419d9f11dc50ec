import countryToCurrency from 'country-to-currency';
import getCurrencySymbol from 'currency-symbol-map';
import { getName, registerLocale } from 'i18n-iso-countries/index.js';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import chineseCountries from 'i18n-iso-countries/langs/zh.json';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/max';
import { joinDetails } from '../i18n/joinDetails.js';

registerLocale(englishCountries);
registerLocale(chineseCountries);

const FALLBACK_COUNTRIES = { en: 'US', zh: 'CN' };
const COUNTRIES = getCountries().filter((country) => getName(country, 'en') && countryToCurrency[country]);

export function getCountryName(country, language) {
  return getName(country, language, { select: 'alias' }) ?? getName(country, 'en');
}

export function getDefaultCountry({ regionCode, language }) {
  return COUNTRIES.includes(regionCode) ? regionCode : FALLBACK_COUNTRIES[language];
}

export function getCallingCode(country) {
  return `+${getCountryCallingCode(country)}`;
}

export function getCountryCurrency(country) {
  return countryToCurrency[country];
}

export function listCountryOptions(language) {
  return COUNTRIES.map((country) => ({
    value: country,
    label: getCountryName(country, language),
    detail: getCallingCode(country),
  })).sort((left, right) => left.label.localeCompare(right.label, language));
}

/** Each currency with the countries that use it, by which it can be searched. */
export function listCurrencyOptions(language) {
  return [...new Set(COUNTRIES.map(getCountryCurrency))].sort().map((currency) => ({
    value: currency,
    label: joinDetails([currency, getCurrencySymbol(currency)]),
    detail: COUNTRIES.filter((country) => getCountryCurrency(country) === currency)
      .map((country) => getCountryName(country, language))
      .join(', '),
  }));
}
