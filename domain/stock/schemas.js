import { z } from 'zod';
import { compareAmounts } from '../money.js';
import {
  allowBlank,
  amountSchema,
  createIntegerSchema,
  cursorSchema,
  idSchema,
  nameSchema,
  noteSchema,
} from '../schemas.js';
import { isBarcode, normalizeBarcode } from './barcode.js';

export const MOVE_KINDS = ['purchase', 'transfer', 'sale', 'adjust'];

const MAX_QTY = 999_999;
export const MAX_LINE_COUNT = 200;

const barcodeSchema = z.string().transform(normalizeBarcode).refine(isBarcode, 'INVALID_BARCODE');
const movedQtySchema = createIntegerSchema({ min: 1, max: MAX_QTY });
export const stockQtySchema = createIntegerSchema({ min: 0, max: MAX_QTY });

function createLinesSchema(lineSchema) {
  return z
    .array(lineSchema)
    .min(1)
    .max(MAX_LINE_COUNT)
    .refine((lines) => new Set(lines.map((line) => line.goodsId)).size === lines.length, 'DUPLICATE_GOODS');
}

export const saveGoodsSchema = z
  .object({
    goodsId: idSchema.optional(),
    name: nameSchema,
    price: amountSchema,
    memberPrice: allowBlank(amountSchema),
    categoryId: allowBlank(idSchema),
    warnLevel: allowBlank(stockQtySchema).transform((warnLevel) => warnLevel ?? 0),
    barcode: allowBlank(barcodeSchema),
    cost: allowBlank(amountSchema),
    tracksStock: z.boolean().default(true),
    active: z.boolean().default(true),
    // New goods start with `openingQty` in the sales warehouse of `storeId`.
    storeId: idSchema.optional(),
    openingQty: allowBlank(stockQtySchema),
  })
  .refine(({ storeId, openingQty }) => !openingQty || storeId, { error: 'REQUIRED', path: ['storeId'] })
  .refine(({ price, memberPrice }) => memberPrice === null || compareAmounts(memberPrice, price) <= 0, {
    error: 'MEMBER_PRICE_ABOVE_PRICE',
    path: ['memberPrice'],
    when: ({ issues }) => issues.every(({ path = [] }) => path[0] && !['price', 'memberPrice'].includes(path[0])),
  });

export const saveCategorySchema = z.object({
  categoryId: idSchema.optional(),
  name: nameSchema,
  active: z.boolean().default(true),
});

export const saveWarehouseSchema = z.object({
  storeId: idSchema,
  warehouseId: idSchema.optional(),
  name: nameSchema,
  active: z.boolean().default(true),
});

export const purchaseLineSchema = z.object({
  goodsId: idSchema,
  qty: movedQtySchema,
  unitCost: allowBlank(amountSchema),
});

/** A null `warehouseId` is the store's sales warehouse. */
export const receivePurchaseSchema = z.object({
  storeId: idSchema,
  warehouseId: allowBlank(idSchema),
  lines: createLinesSchema(purchaseLineSchema),
  note: noteSchema,
});

export const countStockSchema = z.object({
  storeId: idSchema,
  warehouseId: allowBlank(idSchema),
  lines: createLinesSchema(z.object({ goodsId: idSchema, countedQty: stockQtySchema })),
  note: noteSchema,
});

/** `storeId` is the store of the source warehouse, whose approvers review the transfer. */
export const transferStockSchema = z
  .object({
    storeId: idSchema,
    fromWarehouseId: idSchema,
    toWarehouseId: idSchema,
    lines: createLinesSchema(z.object({ goodsId: idSchema, qty: movedQtySchema })),
    note: noteSchema,
  })
  .refine((input) => input.fromWarehouseId !== input.toWarehouseId, {
    error: 'SAME_WAREHOUSE',
    path: ['toWarehouseId'],
  });

export const listStockMovesSchema = z.object({
  storeId: idSchema,
  goodsId: idSchema.optional(),
  kind: z.enum(MOVE_KINDS).optional(),
  cursor: cursorSchema,
});

export const getGoodsCostsSchema = z.object({ goodsIds: z.array(idSchema).max(MAX_LINE_COUNT) });
