export const COUPON_TYPES = ['amount', 'percent'];

/** `usable`, `scheduled`, `expired`, `used` or `cancelled` on business date `date`. Both ends of the validity count. */
export function getCouponStatus(coupon, date) {
  if (coupon.used) return 'used';
  if (!coupon.active) return 'cancelled';
  if (date > coupon.validTo) return 'expired';
  return date < coupon.validFrom ? 'scheduled' : 'usable';
}

/** The `coupon` field of a session. */
export function buildSessionCoupon({ id, name, type, value, memberId }) {
  return { id, name, type, value, memberId };
}
