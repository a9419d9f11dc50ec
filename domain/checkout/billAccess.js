import { hasAccess } from '../permissions.js';
import { isUnsettled } from '../sessions/session.js';
import { DAY_MS } from '../time.js';

/** Any of these opens the bills of earlier dates. */
export const PAST_BILLS_ACCESS = ['report.view', 'session.reverse', 'day.close'];
export const BILL_LIST_ACCESS = ['table.settle', ...PAST_BILLS_ACCESS];
export const BILL_ACCESS = ['table.operate', 'member.view', 'approve', ...BILL_LIST_ACCESS];

/** Counter staff read unsettled and recent bills, and a member's visits come with `member.view`. */
export function canReadBill(user, session, now) {
  if (hasAccess(user, PAST_BILLS_ACCESS)) return true;
  if (isUnsettled(session)) return hasAccess(user, ['table.operate', 'table.settle', 'approve']);
  if (session.memberId && hasAccess(user, 'member.view')) return true;
  return hasAccess(user, 'table.settle') && now - session.closedAt < DAY_MS;
}
