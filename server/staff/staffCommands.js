import { DomainError } from '../../domain/errors.js';
import { ACCESS, OWNER_ROLE_ID } from '../../domain/permissions.js';
import { queryStores } from '../../domain/queries/core.js';
import { queryUsers } from '../../domain/queries/staff.js';
import { updateProfileSchema, updateStaffSchema, userIdSchema } from '../../domain/staff/schemas.js';
import { getStaffAccountPath } from '../core/claims.js';
import { buildNameFields } from './buildStaffUser.js';
import { assertCoversAccess, loadGrantedAccess, refreshChangedClaims, writeAccessChange } from './staffAccess.js';

async function loadManagedUser({ documents, user, auditDetails }, userId) {
  const staffUser = await documents.getRequired(`users/${userId}`);
  assertCoversAccess(user, staffUser);
  auditDetails.name = staffUser.name;
  return staffUser;
}

async function assertNotLastOwner({ documents }, staffUser) {
  if (staffUser.roleId !== OWNER_ROLE_ID) return;
  const owners = await documents.list(queryUsers({ roleId: OWNER_ROLE_ID, active: true }));
  if (owners.every(({ id }) => id === staffUser.id)) {
    throw new DomainError('LAST_OWNER', `user ${staffUser.id} is the only active owner`);
  }
}

/** The counter reads coaches from `coaches/`, which repeats some of the user's fields. */
async function updateCoach({ documents }, userId, getChanges) {
  const coach = await documents.get(`coaches/${userId}`);
  if (coach) documents.update(`coaches/${userId}`, getChanges(coach));
}

async function handleUpdateStaff(context, { userId, name, roleId, storeIds }) {
  const staffUser = await loadManagedUser(context, userId);
  const access = await loadGrantedAccess(context, { roleId, storeIds });
  if (roleId !== OWNER_ROLE_ID) await assertNotLastOwner(context, staffUser);
  writeAccessChange(context, staffUser, { ...buildNameFields({ ...staffUser, name }), ...access });
  const coachStoreIds = access.allStores ? (await context.documents.list(queryStores())).map(({ id }) => id) : storeIds;
  await updateCoach(context, userId, () => ({ name, storeIds: coachStoreIds }));
  return { userIds: [userId] };
}

async function handleDeactivateStaff(context, { userId }) {
  const staffUser = await loadManagedUser(context, userId);
  if (!staffUser.active) return { userIds: [] };
  await assertNotLastOwner(context, staffUser);
  writeAccessChange(context, staffUser, { active: false, deactivatedAt: context.now });
  await updateCoach(context, userId, () => ({ active: false }));
  return { userIds: [userId] };
}

async function handleReactivateStaff(context, { userId }) {
  const staffUser = await loadManagedUser(context, userId);
  if (staffUser.active) return { userIds: [] };
  const { chainId } = await context.documents.getRequired(getStaffAccountPath(userId));
  if (chainId !== context.chainId) throw new DomainError('ALREADY_STAFF', `account ${userId} has joined another chain`);
  writeAccessChange(context, staffUser, { active: true, deactivatedAt: null });
  await updateCoach(context, userId, (coach) => ({ active: coach.isOffered }));
  return { userIds: [userId] };
}

async function handleUpdateProfile(context, { name }) {
  context.documents.update(`users/${context.user.id}`, buildNameFields({ ...context.user, name }));
  await updateCoach(context, context.user.id, () => ({ name }));
}

const accessChange = { access: 'staff.manage', complete: refreshChangedClaims };

export const updateStaff = { ...accessChange, schema: updateStaffSchema, handler: handleUpdateStaff };
export const deactivateStaff = { ...accessChange, schema: userIdSchema, handler: handleDeactivateStaff };
export const reactivateStaff = { ...accessChange, schema: userIdSchema, handler: handleReactivateStaff };
export const updateProfile = { access: ACCESS.staff, schema: updateProfileSchema, handler: handleUpdateProfile };
