import { DomainError } from '../../domain/errors.js';
import { buildSessionCoupon, getCouponStatus } from '../../domain/promotions/coupon.js';
import { getStoreDate } from '../../domain/time.js';

const REASON_BY_STATUS = {
  used: 'COUPON_USED',
  cancelled: 'COUPON_CANCELLED',
  expired: 'COUPON_EXPIRED',
  scheduled: 'COUPON_NOT_STARTED',
};

/** The `coupon` field of a session whose member is `memberId`, or null without a `couponId`. */
export async function loadUsableCoupon({ documents, store, now }, { couponId, memberId }) {
  if (!couponId) return null;
  const coupon = await documents.getRequired(`coupons/${couponId}`);
  const status = getCouponStatus(coupon, getStoreDate(store, now));
  if (status !== 'usable') {
    throw new DomainError(REASON_BY_STATUS[status], `coupon ${couponId} is ${status}`, {
      field: 'couponId',
      date: status === 'scheduled' ? coupon.validFrom : coupon.validTo,
    });
  }
  if (coupon.memberId && coupon.memberId !== memberId) {
    throw new DomainError('COUPON_OTHER_MEMBER', `coupon ${couponId} does not belong to member ${memberId}`, {
      field: 'couponId',
    });
  }
  return buildSessionCoupon(coupon);
}

/** Checks the session's coupon again and marks it used, in the settle transaction. */
export async function spendCoupon(context, session) {
  if (!session.coupon) return;
  await loadUsableCoupon(context, { couponId: session.coupon.id, memberId: session.memberId });
  context.documents.update(`coupons/${session.coupon.id}`, { used: true, usedAt: context.now, sessionId: session.id });
}

export async function restoreCoupon({ documents }, session) {
  if (!session.coupon) return;
  documents.update(`coupons/${session.coupon.id}`, { used: false, usedAt: null, sessionId: null });
}

/** Writes an unused coupon for `member`, or for anyone when it is null, and returns its id. */
export function writeCoupon({ documents, services, now }, { member, name, type, value, validFrom, validTo }) {
  const couponId = services.generateId();
  documents.create(`coupons/${couponId}`, {
    name,
    type,
    value,
    validFrom,
    validTo,
    memberId: member?.id ?? null,
    memberName: member?.name ?? null,
    used: false,
    usedAt: null,
    sessionId: null,
    active: true,
    createdAt: now,
  });
  return couponId;
}
