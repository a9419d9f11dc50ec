import { z } from 'zod';
import { allowBlank, cursorSchema, idSchema } from '../schemas.js';
import { platformSchema } from '../vouchers/schemas.js';
import { IMPORT_KINDS, MAX_COLUMN_COUNT, TEXT_ENCODINGS } from './importKinds.js';

export const uploadImportSchema = z.object({
  storeId: idSchema,
  kind: z.enum(Object.keys(IMPORT_KINDS)),
  fileName: z.string().trim().min(1).max(255),
  contentBase64: z.string(),
  encoding: allowBlank(z.enum(TEXT_ENCODINGS)),
});

export const storeImportSchema = z.object({ storeId: idSchema, importId: idSchema });

const columnIndexSchema = z.int().min(0).max(MAX_COLUMN_COUNT);

/** `columns` maps a field to the index of its column, or to null. `createSettingsSchema` adds the kind's own rules. */
export const importSettingsSchema = storeImportSchema.extend({
  columns: z.record(z.string().max(30), columnIndexSchema.nullable()),
  platform: allowBlank(platformSchema),
});

export function createSettingsSchema(kind) {
  const { fields, needsPlatform } = IMPORT_KINDS[kind];
  const columnSchemas = Object.entries(fields).map(([field, { isRequired }]) => [
    field,
    isRequired ? columnIndexSchema : allowBlank(columnIndexSchema),
  ]);
  return z.object({
    columns: z.object(Object.fromEntries(columnSchemas)),
    platform: needsPlatform ? platformSchema : allowBlank(platformSchema),
  });
}

export const listImportIssuesSchema = storeImportSchema.extend({ cursor: cursorSchema });
