import { cancelInvitation, inviteStaff, listInvitations } from './invitations.js';
import { deleteRole, saveRole } from './roleCommands.js';
import { deactivateStaff, reactivateStaff, updateProfile, updateStaff } from './staffCommands.js';
import { getStaffMember, listStaff } from './staffQueries.js';

export const commands = {
  inviteStaff,
  cancelInvitation,
  updateStaff,
  deactivateStaff,
  reactivateStaff,
  updateProfile,
  saveRole,
  deleteRole,
};
export const queries = { listStaff, getStaffMember, listInvitations };
