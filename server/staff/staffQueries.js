import { DomainError } from '../../domain/errors.js';
import { listStaffSchema, userIdSchema } from '../../domain/staff/schemas.js';
import { sharesStore } from '../../domain/staff/staffRules.js';
import { listStaffPage } from './listStaffPage.js';

const STAFF_READ_ACCESS = ['staff.manage', 'payroll.manage'];

async function handleGetStaffMember({ documents, user }, { userId }) {
  const staffUser = await documents.getRequired(`users/${userId}`);
  if (!sharesStore(user, staffUser))
    throw new DomainError('NOT_FOUND', `user ${userId} shares no store with ${user.id}`);
  return staffUser;
}

export const listStaff = { access: STAFF_READ_ACCESS, schema: listStaffSchema, handler: listStaffPage };
export const getStaffMember = { access: STAFF_READ_ACCESS, schema: userIdSchema, handler: handleGetStaffMember };
