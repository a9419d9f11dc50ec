// Usage: node dev/scripts/writeTimezoneNames.js
// Writes the Chinese name of each time zone from Node's CLDR data, because Hermes cannot name a zone by its location.
import fs from 'node:fs';
import path from 'node:path';
import { getCountries } from 'libphonenumber-js';
import { listCountryTimezones } from '../../domain/time.js';
import { ROOT_DIRECTORY } from './support/processes.js';

function getChineseName(timeZone) {
  const parts = new Intl.DateTimeFormat('zh', { timeZone, timeZoneName: 'shortGeneric' }).formatToParts();
  return parts.find(({ type }) => type === 'timeZoneName').value;
}

const timezones = [...new Set(getCountries().flatMap(listCountryTimezones))].sort();
const names = Object.fromEntries(timezones.map((timezone) => [timezone, getChineseName(timezone)]));
fs.writeFileSync(
  path.join(ROOT_DIRECTORY, 'lib/setup/chineseTimezoneNames.json'),
  `${JSON.stringify(names, null, 2)}\n`,
);
