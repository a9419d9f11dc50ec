import { listCountryTimezones } from '../../domain/time.js';
// Written by dev/scripts/writeTimezoneNames.js.
import chineseTimezoneNames from './chineseTimezoneNames.json';

/** In English the city, so that 'America/Argentina/Buenos_Aires' becomes 'Buenos Aires'. */
export function getTimezoneName(timezone, language) {
  const cityName = timezone.split('/').at(-1).replaceAll('_', ' ');
  return language === 'zh' ? (chineseTimezoneNames[timezone] ?? cityName) : cityName;
}

export function getDefaultTimezone({ country, deviceTimezone }) {
  const timezones = listCountryTimezones(country);
  return timezones.includes(deviceTimezone) ? deviceTimezone : (timezones[0] ?? 'UTC');
}
