import { z } from 'zod';
import {
  allowBlank,
  amountSchema,
  createIntegerSchema,
  cursorSchema,
  dateSchema,
  idSchema,
  positiveAmountSchema,
  reasonSchema,
  timestampSchema,
} from '../schemas.js';
import { MAX_LINE_QTY } from '../sessions/goodsLineChanges.js';
import { CORRECTABLE_METHODS, PAYMENT_METHODS } from '../sessions/payments.js';
import { voucherCodeSchema } from '../vouchers/schemas.js';

const MAX_PAYMENT_COUNT = 20;
export const MAX_REFERENCE_LENGTH = 40;

const paymentSchema = z
  .object({
    method: z.enum(PAYMENT_METHODS),
    amount: z.string().max(20),
    voucherCode: allowBlank(voucherCodeSchema),
    reference: allowBlank(z.string().trim().max(MAX_REFERENCE_LENGTH)),
  })
  .refine(({ method, voucherCode }) => method !== 'voucher' || voucherCode !== null, {
    message: 'REQUIRED',
    path: ['voucherCode'],
  })
  .transform(({ method, amount, voucherCode, reference }) => ({
    method,
    amount,
    ...(method === 'voucher' && { voucherCode }),
    ...(method === 'mobile' && reference && { reference }),
  }));

export const sessionKeySchema = z.object({ storeId: idSchema, sessionId: idSchema });

export const settleSessionSchema = sessionKeySchema.extend({
  endedAt: timestampSchema,
  expectedAmountDue: amountSchema,
  memberId: allowBlank(idSchema),
  payments: z.array(paymentSchema).max(MAX_PAYMENT_COUNT),
  cashTendered: allowBlank(amountSchema),
  pin: allowBlank(z.string().max(20)),
});

export const reasonedSessionSchema = sessionKeySchema.extend({ reason: reasonSchema });
export const voidSessionSchema = sessionKeySchema.extend({ reason: allowBlank(reasonSchema) });

export const correctPaymentMethodSchema = reasonedSessionSchema.extend({
  paymentIndex: z
    .int()
    .min(0)
    .max(MAX_PAYMENT_COUNT - 1),
  method: z.enum(CORRECTABLE_METHODS),
});

export const applyDiscountSchema = reasonedSessionSchema.extend({ amount: positiveAmountSchema });
export const giftGoodsSchema = reasonedSessionSchema.extend({
  lineId: idSchema,
  qty: createIntegerSchema({ min: 1, max: MAX_LINE_QTY }),
});
export const removeGiftSchema = sessionKeySchema.extend({ lineId: idSchema });
export const applyCouponSchema = sessionKeySchema.extend({ couponId: idSchema });

export const listBillsSchema = z.object({
  storeId: idSchema,
  date: dateSchema.optional(),
  searchText: z.string().max(60).default(''),
  cursor: cursorSchema,
});
export const listBillHistorySchema = sessionKeySchema.extend({ cursor: cursorSchema });
