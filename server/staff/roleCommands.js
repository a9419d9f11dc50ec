import { DomainError } from '../../domain/errors.js';
import { queryRoles, queryUsers } from '../../domain/queries/staff.js';
import { roleIdSchema, saveRoleSchema } from '../../domain/staff/schemas.js';
import { canEditRole } from '../../domain/staff/staffRules.js';
import { DEFAULT_ROLE_PERMISSIONS } from '../../domain/permissions.js';
import { createPermissionError } from '../core/authorize.js';
import { assertClaimsFit, assertCoversAccess, refreshChangedClaims, writeAccessChange } from './staffAccess.js';

// Role ids travel in the custom claims, which hold 1,000 bytes.
const ROLE_ID_LENGTH = 8;

function isDefaultRole(roleId) {
  return Object.hasOwn(DEFAULT_ROLE_PERMISSIONS, roleId);
}

function assertCanEditRole(user, role) {
  if (!canEditRole(user, role)) throw createPermissionError(`user ${user.id} may not edit role ${role.id}`);
}

async function assertNameUsable({ documents }, { id, name }) {
  if (!name && !isDefaultRole(id)) throw new DomainError('REQUIRED', `role ${id} needs a name`, { field: 'name' });
  const roles = await documents.list(queryRoles());
  if (name && roles.some((role) => role.id !== id && role.name?.toLowerCase() === name.toLowerCase())) {
    throw new DomainError('ROLE_NAME_TAKEN', `role name "${name}" is in use`, { field: 'name' });
  }
}

/** A role is chain-wide, so changing it needs authority over everyone who holds it. Returns their ids. */
async function updateHolders(context, { id, permissions }) {
  const holders = await context.documents.list(queryUsers({ roleId: id }));
  for (const holder of holders) {
    assertCoversAccess(context.user, holder);
    assertClaimsFit(context.chainId, { ...holder, permissions });
    writeAccessChange(context, holder, { permissions });
  }
  return holders.filter((holder) => holder.active).map((holder) => holder.id);
}

async function handleSaveRole(context, { roleId, name, permissions }) {
  const { documents, services, user } = context;
  if (roleId) assertCanEditRole(user, await documents.getRequired(`roles/${roleId}`));
  const role = { id: roleId ?? services.generateId().slice(0, ROLE_ID_LENGTH), name, permissions };
  assertCanEditRole(user, role);
  await assertNameUsable(context, role);
  documents.set(`roles/${role.id}`, { name, permissions });
  return { roleId: role.id, userIds: await updateHolders(context, role) };
}

async function handleDeleteRole({ documents, user, auditDetails }, { roleId }) {
  const role = await documents.getRequired(`roles/${roleId}`);
  assertCanEditRole(user, role);
  if (isDefaultRole(roleId)) throw createPermissionError(`default role ${roleId} cannot be deleted`);
  const [holder] = await documents.list({ ...queryUsers({ roleId }), limit: 1 });
  if (holder) throw new DomainError('ROLE_IN_USE', `user ${holder.id} holds role ${roleId}`);
  auditDetails.name = role.name;
  documents.delete(`roles/${roleId}`);
}

export const saveRole = {
  access: 'role.manage',
  schema: saveRoleSchema,
  handler: handleSaveRole,
  complete: refreshChangedClaims,
};
export const deleteRole = { access: 'role.manage', schema: roleIdSchema, handler: handleDeleteRole };
