import { z } from 'zod';
import { compareAmounts } from '../money.js';
import {
  allowBlank,
  amountSchema,
  createIntegerSchema,
  createParsedSchema,
  cursorSchema,
  dateSchema,
  idSchema,
  nameSchema,
  positiveAmountSchema,
  reasonSchema,
} from '../schemas.js';
import { MINUTES_PER_DAY } from '../time.js';
import { PLATFORMS } from './platforms.js';
import { VOUCHER_FILTERS } from './voucher.js';
import { parseVoucherCode } from './voucherCode.js';

export const voucherCodeSchema = createParsedSchema(parseVoucherCode);
export const platformSchema = z.enum(PLATFORMS);

const termFields = { platform: platformSchema, faceValue: positiveAmountSchema, settleValue: amountSchema };

/** Adds the rule that a platform pays the hall no more than the voucher is worth. */
function limitSettleValue(schema) {
  return schema.refine(({ faceValue, settleValue }) => compareAmounts(settleValue, faceValue) <= 0, {
    message: 'SETTLE_VALUE_ABOVE_FACE_VALUE',
    path: ['settleValue'],
  });
}

export const storeVoucherSchema = z.object({ storeId: idSchema, code: voucherCodeSchema });
export const voucherSchema = limitSettleValue(
  storeVoucherSchema.extend({ ...termFields, dealId: allowBlank(idSchema) }),
);
export const counterVoucherSchema = storeVoucherSchema.extend({ dealId: idSchema });
export const refundVoucherSchema = storeVoucherSchema.extend({ reason: reasonSchema });

export const saveDealSchema = limitSettleValue(
  z.object({
    dealId: idSchema.optional(),
    name: nameSchema,
    ...termFields,
    packageId: allowBlank(idSchema),
    active: z.boolean().default(true),
  }),
);

export const savePackageSchema = z.object({
  packageId: idSchema.optional(),
  name: nameSchema,
  minutes: createIntegerSchema({ min: 1, max: MINUTES_PER_DAY }),
  price: positiveAmountSchema,
  active: z.boolean().default(true),
});

export const payoutScopeSchema = z.object({ storeId: idSchema, platform: platformSchema, endDate: dateSchema });
export const payoutFormSchema = payoutScopeSchema.extend({ amount: amountSchema });
export const recordPayoutSchema = payoutFormSchema.extend({ expectedAmount: amountSchema });
export const voucherPayoutSchema = storeVoucherSchema.extend({ amount: amountSchema });

/** Without `storeId`, the scope is every store. */
export const storeScopeSchema = z.object({ storeId: idSchema.optional() });
export const listVouchersSchema = storeScopeSchema.extend({
  platform: platformSchema.optional(),
  filter: z.enum(Object.keys(VOUCHER_FILTERS)).optional(),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
  searchText: z.string().max(60).default(''),
  cursor: cursorSchema,
});
