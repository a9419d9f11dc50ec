import { z } from 'zod';
import { compareAmounts, sumAmounts } from '../money.js';
import { amountSchema, idSchema, nameSchema, positiveAmountSchema, storeIdSchema } from '../schemas.js';

const percentSchema = positiveAmountSchema.refine(
  (percent) => compareAmounts(percent, 100) <= 0,
  'PERCENT_OUT_OF_RANGE',
);
const shareSchema = z.object({ name: nameSchema, percent: percentSchema });

function hasFullTotal(shares) {
  return compareAmounts(sumAmounts(shares.map(({ percent }) => percent)), 100) === 0;
}

export const insightSchema = storeIdSchema.extend({ insightId: idSchema });

export const saveSharesSchema = storeIdSchema.extend({
  shares: z.array(shareSchema).min(1).max(20).refine(hasFullTotal, 'SHARES_NOT_100'),
});

export const saveTaxSettingsSchema = storeIdSchema.extend({
  ratePct: percentSchema,
  threshold: amountSchema,
  thresholdRule: z.enum(['all', 'excess']),
});
