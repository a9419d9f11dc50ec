/** Every permission, in the groups and order of the role editor. */
export const PERMISSION_GROUPS = {
  counter: ['table.operate', 'table.settle', 'session.reverse', 'booking.manage'],
  members: ['member.view', 'member.create', 'member.topup', 'member.adjust', 'member.exchange'],
  marketing: ['voucher.manage', 'promotion.manage'],
  stock: ['stock.view', 'stock.manage'],
  store: ['approve', 'day.close', 'store.manage', 'report.view', 'insight.view'],
  people: ['staff.manage', 'role.manage', 'payroll.manage'],
};

// The permission that shows the screen from which another permission is used.
const PREREQUISITES = {
  'table.settle': 'table.operate',
  'member.create': 'member.view',
  'member.topup': 'member.view',
  'member.adjust': 'member.view',
  'member.exchange': 'member.view',
  'stock.manage': 'stock.view',
};

/** Granting a permission also grants its prerequisite; revoking one also revokes those that need it. */
export function togglePermission(permissions, permission, isGranted) {
  if (isGranted) return [...new Set([...permissions, permission, PREREQUISITES[permission] ?? permission])];
  return permissions.filter((other) => other !== permission && PREREQUISITES[other] !== permission);
}
