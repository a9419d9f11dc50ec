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
} from '../schemas.js';

export const CASH_ACCESS = ['table.settle', 'day.close'];

export const closingStatusSchema = z.object({ storeId: idSchema });
export const cashShiftsSchema = closingStatusSchema.extend({ cursor: cursorSchema });
export const openCashShiftSchema = closingStatusSchema.extend({ openingFloat: amountSchema });

export const recordCashMovementSchema = closingStatusSchema.extend({
  shiftId: idSchema,
  kind: z.enum(['pay_in', 'pay_out']),
  amount: positiveAmountSchema,
  reason: reasonSchema,
});

export const countCashShiftSchema = closingStatusSchema.extend({
  shiftId: idSchema,
  countedAmount: amountSchema,
  note: noteSchema,
});

export const dailyCloseSchema = closingStatusSchema.extend({ date: dateSchema });
export const closeDaySchema = dailyCloseSchema.extend({
  providerMobileTotal: allowBlank(amountSchema),
  note: noteSchema,
});
export const reopenDaySchema = dailyCloseSchema.extend({ reason: reasonSchema });
