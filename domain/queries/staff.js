export function queryUsers({ storeId, roleId, email, phone, active }) {
  return {
    path: 'users',
    where: [
      ['storeIds', 'array-contains', storeId],
      ['roleId', '==', roleId],
      ['email', '==', email],
      ['phone', '==', phone],
      ['active', '==', active],
    ],
  };
}

export function queryRoles() {
  return { path: 'roles' };
}

export function queryInvitations() {
  return { path: 'invitations', orderBy: [['sentAt', 'desc']] };
}
