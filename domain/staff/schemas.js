import { z } from 'zod';
import { createIdentifierSchema } from '../accounts/identifier.js';
import { languageSchema } from '../accounts/schemas.js';
import { OWNER_ROLE_ID, PERMISSIONS } from '../permissions.js';
import { allowBlank, idSchema, nameSchema } from '../schemas.js';

const MAX_STORE_COUNT = 100;
const STORE_REQUIRED = { path: ['storeIds'], message: 'STORE_REQUIRED' };

const assignmentShape = {
  name: nameSchema,
  roleId: idSchema,
  storeIds: z
    .array(idSchema)
    .max(MAX_STORE_COUNT)
    .transform((storeIds) => [...new Set(storeIds)]),
};

function hasWorkplace({ roleId, storeIds }) {
  return roleId === OWNER_ROLE_ID || storeIds.length > 0;
}

export const inviteStaffSchema = createIdentifierSchema({ ...assignmentShape, language: languageSchema }).refine(
  hasWorkplace,
  STORE_REQUIRED,
);
export const invitationIdSchema = z.object({ invitationId: idSchema });

export const updateStaffSchema = z
  .object({ userId: idSchema, ...assignmentShape })
  .refine(hasWorkplace, STORE_REQUIRED);
export const userIdSchema = z.object({ userId: idSchema });
export const updateProfileSchema = z.object({ name: nameSchema });
export const storeFilterSchema = z.object({ storeId: allowBlank(idSchema) });
export const listStaffSchema = storeFilterSchema.extend({
  searchText: z.string().max(254).default(''),
  cursor: z.tuple([z.boolean(), z.string().max(200), idSchema]).nullish(),
});

/** A null `name` keeps the built-in name of a default role. */
export const saveRoleSchema = z.object({
  roleId: allowBlank(idSchema),
  name: allowBlank(nameSchema),
  permissions: z
    .array(z.enum(PERMISSIONS))
    .transform((permissions) => PERMISSIONS.filter((permission) => permissions.includes(permission))),
});
export const roleIdSchema = z.object({ roleId: idSchema });
