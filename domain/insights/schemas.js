import { z } from 'zod';
import { compareAmounts, sumAmounts } from '../money.js';
import { amountSchema, idSchema, nameSchema, positiveAmountSchema } from '../schemas.js';

const percentSchema = positiveAmountSchema.refine(
  (percent) => compareAmounts(percent, 100) <= 0,
  'PERCENT_OUT_OF_RANGE',
);
const shareSchema = z.object({ name: nameSchema, percent: percentSchema });

function hasFullTotal(shares) {
  return compareAmounts(sumAmounts(shares.map(({ percent }) => percent)), 100) === 0;
}

export const storeSchema = z.object({ storeId: idSchema });
export const insightSchema = storeSchema.extend({ insightId: idSchema });

export const saveSharesSchema = storeSchema.extend({
  shares: z.array(shareSchema).min(1).max(20).refine(hasFullTotal, 'SHARES_NOT_100'),
});

export const saveTaxSettingsSchema = storeSchema.extend({
  ratePct: percentSchema,
  threshold: amountSchema,
  thresholdRule: z.enum(['all', 'excess']),
});
