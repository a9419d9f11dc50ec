import { z } from 'zod';
import { allowBlank, dateSchema, idSchema, reasonSchema, storeIdSchema, timeSchema } from '../schemas.js';
import { countDays } from '../time.js';
import { MAX_LEAVE_DAYS } from './requestRules.js';

export const PUNCH_TYPES = ['in', 'out'];

export const recordPunchSchema = storeIdSchema.extend({ type: z.enum(PUNCH_TYPES) });

/** `date` and `time` are on the store's wall clock. `replacesPunchId` names a punch whose time was wrong. */
export const requestCorrectionSchema = recordPunchSchema.extend({
  date: dateSchema,
  time: timeSchema,
  reason: reasonSchema,
  replacesPunchId: allowBlank(idSchema),
});

export const requestLeaveSchema = storeIdSchema
  .extend({ startDate: dateSchema, endDate: dateSchema, isPaid: z.boolean(), reason: reasonSchema })
  .refine(({ startDate, endDate }) => !(endDate < startDate), { path: ['endDate'], message: 'LEAVE_ENDS_BEFORE_START' })
  .refine(({ startDate, endDate }) => !(countDays(startDate, endDate) > MAX_LEAVE_DAYS), {
    path: ['endDate'],
    message: 'LEAVE_TOO_LONG',
    params: { limit: MAX_LEAVE_DAYS },
  });

export const dismissPunchSchema = z.object({ punchId: idSchema, reason: reasonSchema });
export const completeShiftSchema = dismissPunchSchema.extend({ date: dateSchema, time: timeSchema });
