import { z } from 'zod';
import { allowBlank, amountSchema, createIntegerSchema, idSchema, nameSchema, timeSchema } from '../schemas.js';
import { doWindowsOverlap } from './rateWindows.js';

export const MAX_TABLES_PER_STORE = 500;

const labelSchema = z.string().trim().min(1).max(16);

export const rateWindowSchema = z.object({
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
  startTime: timeSchema,
  endTime: timeSchema,
  rate: amountSchema,
});

function hasNoOverlap(rateWindows) {
  return rateWindows.every(
    (window, index) => !rateWindows.slice(0, index).some((other) => doWindowsOverlap(window, other)),
  );
}

/** One window, checked against the `otherWindows` of its type. */
export function createRateWindowSchema(otherWindows) {
  return rateWindowSchema.refine((window) => !otherWindows.some((other) => doWindowsOverlap(window, other)), {
    message: 'WINDOWS_OVERLAP',
    path: ['weekdays'],
  });
}

export const saveTableTypeSchema = z.object({
  storeId: idSchema,
  tableTypeId: idSchema.optional(),
  name: nameSchema,
  rateWindows: z.array(rateWindowSchema).max(20).refine(hasNoOverlap, 'WINDOWS_OVERLAP'),
  tableIds: z.array(idSchema).max(MAX_TABLES_PER_STORE).optional(),
});

export const createTablesSchema = z.object({
  storeId: idSchema,
  prefix: z.string().trim().max(12),
  firstNumber: createIntegerSchema({ min: 0, max: 999 }),
  tableCount: createIntegerSchema({ min: 1, max: 100 }),
  rate: amountSchema,
  tableTypeId: allowBlank(idSchema),
});

export const updateTableSchema = z.object({
  storeId: idSchema,
  tableId: idSchema,
  label: labelSchema,
  rate: amountSchema,
  tableTypeId: allowBlank(idSchema),
  active: z.boolean(),
});
