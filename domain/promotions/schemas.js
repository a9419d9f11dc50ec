import { z } from 'zod';
import { isPercentage, pointsSchema } from '../members/schemas.js';
import { createIntegerSchema, dateSchema, idSchema, nameSchema, positiveAmountSchema } from '../schemas.js';
import { COUPON_TYPES } from './coupon.js';

const MAX_COUPON_RECIPIENTS = 200;

const couponValueFields = { name: nameSchema, type: z.enum(COUPON_TYPES), value: positiveAmountSchema };
const couponTermFields = { storeId: idSchema, ...couponValueFields, validFrom: dateSchema, validTo: dateSchema };

function limitPercentage(schema) {
  return schema.refine(({ type, value }) => type !== 'percent' || isPercentage(value), {
    path: ['value'],
    message: 'PERCENT_OVER_100',
  });
}

function createCouponSchema(fields) {
  return limitPercentage(z.object({ ...couponTermFields, ...fields })).refine(
    ({ validFrom, validTo }) => validFrom <= validTo,
    { path: ['validTo'], message: 'COUPON_ENDS_BEFORE_START' },
  );
}

/** One coupon per member in `memberIds`; with none, one coupon that anyone may use. */
export const issueCouponsSchema = createCouponSchema({
  memberIds: z.array(idSchema).max(MAX_COUPON_RECIPIENTS).default([]),
});
export const updateCouponSchema = createCouponSchema({ couponId: idSchema });
export const cancelCouponSchema = z.object({ storeId: idSchema, couponId: idSchema });

export const saveTopupOfferSchema = z.object({
  offerId: idSchema.optional(),
  amount: positiveAmountSchema,
  bonusAmount: positiveAmountSchema,
  active: z.boolean().default(true),
});

export const savePointRewardSchema = limitPercentage(
  z.object({
    rewardId: idSchema.optional(),
    ...couponValueFields,
    points: pointsSchema,
    validDayCount: createIntegerSchema({ min: 1, max: 730 }),
    active: z.boolean().default(true),
  }),
);

export const redeemPointsSchema = z.object({ storeId: idSchema, memberId: idSchema, rewardId: idSchema });
