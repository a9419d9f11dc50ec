import { z } from 'zod';
import { allowBlank, idSchema, noteSchema, reasonSchema, timestampSchema } from '../schemas.js';
import { MAX_LINE_QTY } from './goodsLineChanges.js';

const baseSchema = z.object({ storeId: idSchema, sessionId: idSchema, occurredAt: timestampSchema.optional() });
const qtySchema = z.int().min(1).max(MAX_LINE_QTY).default(1);
const packageFields = { packageId: allowBlank(idSchema), voucherCode: allowBlank(z.string().trim().max(100)) };

/** The input of each queued command. No input holds a price or a rate. */
export const SESSION_COMMAND_SCHEMAS = {
  openSession: baseSchema.extend({
    tableId: idSchema,
    memberId: allowBlank(idSchema),
    coachId: allowBlank(idSchema),
    ...packageFields,
  }),
  createRetailSession: baseSchema,
  addGoodsLine: baseSchema.extend({ lineId: idSchema, goodsId: idSchema, qty: qtySchema }),
  removeGoodsLine: baseSchema.extend({ lineId: idSchema, qty: qtySchema, reason: allowBlank(reasonSchema) }),
  pauseSession: baseSchema,
  resumeSession: baseSchema,
  holdSession: baseSchema,
  transferSession: baseSchema.extend({ tableId: idSchema }),
  detachSessionFromTable: baseSchema.extend({ note: noteSchema }),
  startCoach: baseSchema.extend({ lineId: idSchema, coachId: idSchema }),
  stopCoach: baseSchema.extend({ lineId: idSchema }),
  setSessionMember: baseSchema.extend({ memberId: allowBlank(idSchema) }),
  setSessionPackage: baseSchema.extend(packageFields),
};

export const removalFormSchema = z.object({ qty: qtySchema, reason: reasonSchema });
export const detachFormSchema = z.object({ note: noteSchema });
