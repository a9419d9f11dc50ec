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

export function queryStaffByName({ searchTerm }) {
  return {
    path: 'users',
    where: [['searchTerms', 'array-contains', searchTerm]],
    orderBy: [
      ['active', 'desc'],
      ['sortName', 'asc'],
    ],
  };
}

export function queryRoles() {
  return { path: 'roles' };
}

export function queryInvitations({ storeId }) {
  return { path: 'invitations', where: [['storeIds', 'array-contains', storeId]], orderBy: [['sentAt', 'desc']] };
}
