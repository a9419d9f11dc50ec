import { z } from 'zod';
import { MAX_POINTS } from '../members/schemas.js';
import { compareAmounts, isPositiveAmount, negateAmount, ZERO_AMOUNT } from '../money.js';
import { allowBlank, amountSchema, nameSchema } from '../schemas.js';
import { normalizeSearchTerm } from '../searchTerm.js';
import { normalizeBarcode } from '../stock/barcode.js';
import { saveGoodsSchema, stockQtySchema } from '../stock/schemas.js';
import { voucherCodeSchema } from '../vouchers/schemas.js';
import {
  countCellSchema,
  createPhoneCellSchema,
  digitsCellSchema,
  flagCellSchema,
  platformCellSchema,
  signedAmountCellSchema,
} from './cellSchemas.js';

// Square gives an item without variations the single variation "Regular".
const DEFAULT_VARIATION = 'regular';
const REVERSAL_TYPE = /撤销|退款|refund|revers|cancel/i;

const stockCellSchema = allowBlank(countCellSchema.pipe(stockQtySchema));

function defaultTo(schema, defaultValue) {
  return allowBlank(schema).transform((value) => value ?? defaultValue);
}

/** A blank cell is null, and keeps the stored value of goods that exist. `saveGoodsSchema` checks the merged result. */
const goodsRowSchema = z
  .object({
    name: nameSchema,
    variation: allowBlank(nameSchema),
    price: amountSchema,
    category: allowBlank(nameSchema),
    memberPrice: allowBlank(amountSchema),
    cost: allowBlank(amountSchema),
    barcode: allowBlank(digitsCellSchema.transform(normalizeBarcode)).pipe(saveGoodsSchema.shape.barcode),
    qty: stockCellSchema,
    warnLevel: stockCellSchema,
    tracksStock: allowBlank(flagCellSchema),
  })
  .transform(({ name, variation, ...fields }) => ({
    name: variation && normalizeSearchTerm(variation) !== DEFAULT_VARIATION ? `${name} ${variation}` : name,
    ...fields,
  }));

/** `balance` includes `bonusBalance`, as on a member. */
function createMemberRowSchema(country) {
  return z
    .object({
      name: nameSchema,
      phone: createPhoneCellSchema(country),
      balance: defaultTo(amountSchema, ZERO_AMOUNT),
      bonusBalance: defaultTo(amountSchema, ZERO_AMOUNT),
      points: defaultTo(countCellSchema.pipe(z.int().max(MAX_POINTS)), 0),
      lifetimeSpend: defaultTo(amountSchema, ZERO_AMOUNT),
    })
    .refine(({ balance, bonusBalance }) => compareAmounts(bonusBalance, balance) <= 0, {
      message: 'BONUS_ABOVE_BALANCE',
      path: ['bonusBalance'],
    });
}

const codeCellSchema = digitsCellSchema.pipe(voucherCodeSchema);

const voucherRowSchema = z.object({
  code: codeCellSchema,
  dealName: allowBlank(z.string().max(200)),
  faceValue: allowBlank(amountSchema),
  settleValue: allowBlank(amountSchema),
  platform: allowBlank(platformCellSchema),
});

/** Some statements mark a reversal by its type alone and leave the amount positive. */
const statementRowSchema = z
  .object({ code: codeCellSchema, amount: signedAmountCellSchema, entryType: z.string().default('') })
  .transform(({ code, amount, entryType }) => ({
    code,
    amount: REVERSAL_TYPE.test(entryType) && isPositiveAmount(amount) ? negateAmount(amount) : amount,
  }));

export function createRowSchema(kind, { country }) {
  if (kind === 'members') return createMemberRowSchema(country);
  return { goods: goodsRowSchema, vouchers: voucherRowSchema, statement: statementRowSchema }[kind];
}
