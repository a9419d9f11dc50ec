import { applyCouponSchema, sessionKeySchema } from '../../domain/checkout/schemas.js';
import { loadUsableCoupon } from '../promotions/coupons.js';
import { loadEditableSession } from '../sessions/loadEditableSession.js';
import { saveSession } from '../sessions/saveSession.js';

/** Attaches a coupon in place of any other. It is spent only when the bill settles. */
async function handleApplyCoupon(context, { sessionId, couponId }) {
  const session = await loadEditableSession(context, sessionId);
  const coupon = await loadUsableCoupon(context, { couponId, memberId: session.memberId });
  saveSession(context, session, { ...session, coupon });
  context.auditDetails.subject = coupon.name;
}

async function handleRemoveCoupon(context, { sessionId }) {
  const session = await loadEditableSession(context, sessionId);
  saveSession(context, session, { ...session, coupon: null });
}

export const applyCoupon = { access: 'table.settle', schema: applyCouponSchema, handler: handleApplyCoupon };
export const removeCoupon = { access: 'table.settle', schema: sessionKeySchema, handler: handleRemoveCoupon };
