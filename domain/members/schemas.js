import { z } from 'zod';
import { compareAmounts } from '../money.js';
import {
  allowBlank,
  amountSchema,
  createIntegerSchema,
  cursorSchema,
  idSchema,
  nameSchema,
  positiveAmountSchema,
  reasonSchema,
} from '../schemas.js';

export const TOPUP_METHODS = ['cash', 'mobile'];
export const ADJUSTMENT_DIRECTIONS = ['add', 'deduct'];
export const BALANCE_PARTS = ['paid_in', 'bonus'];
export const MAX_PIN_LENGTH = 6;
export const MAX_POINTS = 10_000_000;

export function isPercentage(value) {
  return compareAmounts(value, 100) <= 0;
}

export const pinSchema = z
  .string()
  .trim()
  .min(1)
  .refine((pin) => /^\d{4,6}$/.test(pin), 'INVALID_PIN');
export const pointsSchema = createIntegerSchema({ min: 1, max: MAX_POINTS });

const profileFields = { name: nameSchema, phone: z.string().trim().min(1).max(30) };
const targetFields = { storeId: idSchema, memberId: idSchema };

export const createMemberSchema = z.object({ storeId: idSchema, ...profileFields, pin: allowBlank(pinSchema) });
export const updateMemberSchema = z.object({ ...targetFields, ...profileFields });
export const setMemberPinSchema = z.object({ ...targetFields, pin: pinSchema });
export const removeMemberPinSchema = z.object(targetFields);

export const topUpMemberSchema = z.object({
  ...targetFields,
  amount: positiveAmountSchema,
  method: z.enum(TOPUP_METHODS),
  offerId: allowBlank(idSchema),
});

export const refundTopupSchema = z.object({ storeId: idSchema, cardChangeId: idSchema, reason: reasonSchema });

export const exchangeBalanceSchema = z.object({
  ...targetFields,
  amount: positiveAmountSchema,
  pin: allowBlank(pinSchema),
});

export const adjustBalanceSchema = z.object({
  ...targetFields,
  direction: z.enum(ADJUSTMENT_DIRECTIONS),
  part: z.enum(BALANCE_PARTS),
  amount: positiveAmountSchema,
  reason: reasonSchema,
});

export const adjustPointsSchema = z.object({
  ...targetFields,
  direction: z.enum(ADJUSTMENT_DIRECTIONS),
  points: pointsSchema,
  reason: reasonSchema,
});

export const saveTierSchema = z.object({
  tierId: idSchema.optional(),
  name: nameSchema.max(20),
  discountPct: amountSchema.refine(isPercentage, 'PERCENT_OVER_100'),
  minSpend: amountSchema,
});

export const deleteTierSchema = z.object({ tierId: idSchema });

export const getSessionMemberSchema = z.object({ memberId: idSchema });
export const listMemberVisitsSchema = z.object({ memberId: idSchema, cursor: cursorSchema });

export const enterPinSchema = z.object({ pin: pinSchema });
export const choosePinSchema = z
  .object({ pin: pinSchema, repeatedPin: z.string().trim() })
  .refine(({ pin, repeatedPin }) => pin === repeatedPin, { path: ['repeatedPin'], message: 'PIN_MISMATCH' });
