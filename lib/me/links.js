import { BILL_LIST_ACCESS } from '../../domain/checkout/billAccess.js';
import { CASH_ACCESS } from '../../domain/closing/schemas.js';
import { IMPORT_ACCESS } from '../../domain/imports/importKinds.js';
import { ACCESS } from '../../domain/permissions.js';

// Each link's title and subtitle are `me.links.<name>` in the locale files.

export const STORE_LINKS = [
  { name: 'approvals', route: '/approvals', access: 'approve', icon: 'check-square', tone: 'warning' },
  { name: 'dailyClose', route: '/daily-close', access: 'day.close', icon: 'moon', tone: 'held' },
  { name: 'platformOrders', route: '/platform-orders', access: 'voucher.manage', icon: 'shopping-bag', tone: 'info' },
  { name: 'insights', route: '/insights', access: 'insight.view', icon: 'zap', tone: 'accent' },
  { name: 'cashShift', route: '/cash-shift', access: CASH_ACCESS, icon: 'inbox', tone: 'accent' },
  { name: 'bills', route: '/bills', access: BILL_LIST_ACCESS, icon: 'file-text', tone: 'info' },
  { name: 'heldOrders', route: '/held-orders', access: 'table.operate', icon: 'bookmark', tone: 'held' },
  { name: 'bookings', route: '/bookings', access: 'booking.manage', icon: 'calendar', tone: 'warning' },
  { name: 'reports', route: '/reports', access: 'report.view', icon: 'bar-chart-2', tone: 'info' },
  { name: 'promotions', route: '/promotions', access: 'promotion.manage', icon: 'gift', tone: 'accent' },
];

export const PEOPLE_LINKS = [
  { name: 'attendance', route: '/attendance', access: ACCESS.staff, icon: 'clock', tone: 'info' },
  { name: 'myPay', route: '/my-pay', access: ACCESS.staff, icon: 'credit-card', tone: 'accent' },
  { name: 'staff', route: '/staff', access: ['staff.manage', 'payroll.manage'], icon: 'users', tone: 'accent' },
  { name: 'teamAttendance', route: '/team-attendance', access: 'staff.manage', icon: 'user-check', tone: 'warning' },
  { name: 'payroll', route: '/payroll', access: 'payroll.manage', icon: 'dollar-sign', tone: 'held' },
  { name: 'roles', route: '/roles', access: 'role.manage', icon: 'shield', tone: 'info' },
];

export const BACK_OFFICE_LINKS = [
  { name: 'tableSetup', route: '/table-setup', access: 'store.manage', icon: 'grid' },
  { name: 'business', route: '/business', access: ACCESS.owner, icon: 'briefcase' },
  { name: 'tiers', route: '/tiers', access: ACCESS.owner, icon: 'award' },
  { name: 'imports', route: '/imports', access: IMPORT_ACCESS, icon: 'upload' },
  { name: 'auditLog', route: '/audit-log', access: ACCESS.owner, icon: 'list' },
  { name: 'dataExport', route: '/data-export', access: ACCESS.owner, icon: 'download' },
  { name: 'sync', route: '/sync', access: 'table.operate', icon: 'refresh-cw' },
];
