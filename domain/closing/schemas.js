import { z } from 'zod';
import {
  allowBlank,
  amountSchema,
  cursorSchema,
  dateSchema,
  idSchema,
  noteSchema,
  positiveAmountSchema,
  reasonSchema,
  storeIdSchema,
} from '../schemas.js';

export const CASH_ACCESS = ['table.settle', 'day.close'];

export const cashShiftsSchema = storeIdSchema.extend({ cursor: cursorSchema });
export const openCashShiftSchema = storeIdSchema.extend({ openingFloat: amountSchema });

export const recordCashMovementSchema = storeIdSchema.extend({
  shiftId: idSchema,
  kind: z.enum(['pay_in', 'pay_out']),
  amount: positiveAmountSchema,
  reason: reasonSchema,
});

export const countCashShiftSchema = storeIdSchema.extend({
  shiftId: idSchema,
  countedAmount: amountSchema,
  note: noteSchema,
});

export const dailyCloseSchema = storeIdSchema.extend({ date: dateSchema });
export const closeDaySchema = dailyCloseSchema.extend({
  providerMobileTotal: allowBlank(amountSchema),
  note: noteSchema,
});
export const reopenDaySchema = dailyCloseSchema.extend({ reason: reasonSchema });
