import { z } from 'zod';
import { allowBlank, cursorSchema, idSchema } from '../schemas.js';

export const listAuditEntriesSchema = z.object({
  storeId: allowBlank(idSchema),
  userId: allowBlank(idSchema),
  commandName: allowBlank(idSchema),
  cursor: cursorSchema,
});

export const exportPageSchema = z.object({
  collectionName: idSchema,
  /** The path of the last document of the previous page, relative to the chain. */
  cursor: z
    .string()
    .max(1000)
    .regex(/^[^/]+\/[^/]+(\/[^/]+\/[^/]+)*$/)
    .nullish(),
});
