import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getArchiveCutoffDate } from '../../domain/archive/archiveCutoff.js';
import { getPreviousRange, resolvePeriod } from '../../domain/reports/periods.js';
import { splitRange } from '../../domain/reports/rangeSummary.js';
import { addDays, getMonthRange, listDates } from '../../domain/time.js';
import { assertProperty } from '../support/assertProperty.js';

function parseRange(text) {
  const [startDate, endDate = startDate] = text.split('/');
  return { startDate, endDate };
}

const RANGE_BY_PRESET = {
  today: '2027-01-08',
  yesterday: '2027-01-07',
  week: '2027-01-02/2027-01-08',
  month: '2027-01-01/2027-01-08',
  archivedMonth: '2025-11-01/2025-11-30',
  archivedYear: '2024-12-01/2025-11-30',
};

for (const [preset, expectedRange] of Object.entries(RANGE_BY_PRESET)) {
  test(`on 2027-01-08 the preset ${preset} is ${expectedRange}`, () => {
    assert.deepEqual(resolvePeriod({ preset }, '2027-01-08'), parseRange(expectedRange));
  });
}

const COMPARISONS = [
  ['one date with the same weekday', 'today', '2027-01-08', '2027-01-01'],
  ['seven days with the seven before, also from the 1st', 'week', '2027-01-01/2027-01-07', '2026-12-25/2026-12-31'],
  ['a month so far with the same days of the last', 'month', '2027-01-01/2027-01-08', '2026-12-01/2026-12-08'],
  ['a whole month with the whole previous month', 'custom', '2027-02-01/2027-02-28', '2027-01-01/2027-01-31'],
  ['thirty days of March with all of February', 'month', '2027-03-01/2027-03-30', '2027-02-01/2027-02-28'],
  ['any other range with as many dates before it', 'custom', '2027-01-05/2027-01-07', '2027-01-02/2027-01-04'],
];

for (const [description, preset, range, expectedRange] of COMPARISONS) {
  test(`compares ${description}`, () => {
    assert.deepEqual(getPreviousRange(parseRange(range), preset), parseRange(expectedRange));
  });
}

test('the months and dates of a split range cover each of its dates once', () => {
  assertProperty(fc.nat(800), fc.nat(400), (startOffset, dayCount) => {
    const startDate = addDays('2026-01-01', startOffset);
    const endDate = addDays(startDate, dayCount);
    const { months, dates } = splitRange({ startDate, endDate });
    const monthDates = months.map(getMonthRange).flatMap((range) => listDates(range.startDate, range.endDate));
    assert.deepEqual([...monthDates, ...dates].sort(), listDates(startDate, endDate));
  });
});

test('a month is archived only once its last date is more than 13 months old', () => {
  assert.deepEqual(['2027-01-31', '2027-02-01'].map(getArchiveCutoffDate), ['2025-12-01', '2026-01-01']);
});
