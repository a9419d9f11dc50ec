export const PERMISSIONS = [
  'report.view',
  'table.operate',
  'table.settle',
  'booking.manage',
  'session.reverse',
  'member.view',
  'member.create',
  'member.topup',
  'member.adjust',
  'member.exchange',
  'voucher.manage',
  'promotion.manage',
  'stock.view',
  'stock.manage',
  'approve',
  'store.manage',
  'staff.manage',
  'day.close',
  'insight.view',
  'role.manage',
  'payroll.manage',
];

export const OWNER_ROLE_ID = 'owner';

export const DEFAULT_ROLE_PERMISSIONS = {
  [OWNER_ROLE_ID]: PERMISSIONS,
  manager: PERMISSIONS.filter((permission) => !['role.manage', 'payroll.manage'].includes(permission)),
  cashier: [
    'table.operate',
    'table.settle',
    'booking.manage',
    'member.view',
    'member.create',
    'member.topup',
    'stock.view',
  ],
  coach: [],
};

/** Access levels that are not permissions. */
export const ACCESS = {
  owner: 'owner',
  /** Any active staff member. */
  staff: 'staff',
  /** An account linked to a member of the chain `input.chainId`. */
  member: 'member',
  /** Any signed-in account, acting on the chain `input.chainId`. */
  account: 'account',
};

/** `access` is a permission, ACCESS.owner, ACCESS.staff, or an array of which one must hold. */
export function hasAccess(user, access) {
  if (Array.isArray(access)) return access.some((alternative) => hasAccess(user, alternative));
  if (access === ACCESS.staff) return true;
  if (access === ACCESS.owner) return user.roleId === OWNER_ROLE_ID;
  return user.permissions.includes(access);
}

export function hasStore(user, storeId) {
  return user.allStores || user.storeIds.includes(storeId);
}
