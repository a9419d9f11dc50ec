import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../schemas.js';
import { countDays } from '../time.js';
import { ARCHIVE_PRESETS, LIVE_PRESETS, MAX_RANGE_DAYS } from './periods.js';
import { REPORT_TYPES } from './reportTypes.js';

const MAX_STORE_COUNT = 100;

const customPeriodSchema = z
  .object({ preset: z.literal('custom'), startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, 'REPORT_RANGE_REVERSED')
  .refine(({ startDate, endDate }) => countDays(startDate, endDate) <= MAX_RANGE_DAYS, 'REPORT_RANGE_TOO_LONG');

export const periodSchema = z.discriminatedUnion('preset', [
  z.object({ preset: z.enum([...LIVE_PRESETS, ...ARCHIVE_PRESETS]) }),
  customPeriodSchema,
]);

export const reportSchema = z.object({
  type: z.enum(REPORT_TYPES),
  storeIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_STORE_COUNT)
    .transform((storeIds) => [...new Set(storeIds)]),
  period: periodSchema,
});

const searchedReportSchema = reportSchema.extend({ searchText: z.string().max(60).default('') });

export const reportRowsSchema = searchedReportSchema.extend({
  cursor: z.tuple([dateSchema, timestampSchema, idSchema]).nullish(),
});

// The characters and length that a spreadsheet allows in a sheet's name.
const sheetNameSchema = z.string().regex(/^[^[\]/\\:*?']{1,31}$/);

export const exportReportSchema = searchedReportSchema.extend({
  sheetNames: z
    .object({ summary: sheetNameSchema, details: sheetNameSchema })
    .refine(({ summary, details }) => summary.toLowerCase() !== details.toLowerCase(), 'INVALID_VALUE'),
  labels: z.record(z.string().max(80), z.string().max(80)),
});
