import { listCountryTimezones } from '../../domain/time.js';

/** 'America/Argentina/Buenos_Aires' becomes 'Buenos Aires'. */
export function getTimezoneCity(timezone) {
  return timezone.split('/').at(-1).replaceAll('_', ' ');
}

export function getDefaultTimezone({ country, deviceTimezone }) {
  const timezones = listCountryTimezones(country);
  return timezones.includes(deviceTimezone) ? deviceTimezone : (timezones[0] ?? 'UTC');
}
