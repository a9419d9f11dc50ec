import { DomainError } from '../../domain/errors.js';
import { cancelCouponSchema, issueCouponsSchema, updateCouponSchema } from '../../domain/promotions/schemas.js';
import { getStoreDate } from '../../domain/time.js';
import { writeCoupon } from './coupons.js';

function assertNotExpired({ store, now }, validTo) {
  const date = getStoreDate(store, now);
  if (validTo < date) {
    throw new DomainError('COUPON_ENDS_IN_PAST', `validTo ${validTo} is before ${date}`, { field: 'validTo' });
  }
}

async function loadRecipients({ documents }, memberIds) {
  const members = await documents.getAll([...new Set(memberIds)].map((memberId) => `members/${memberId}`));
  if (members.includes(null)) throw new DomainError('NOT_FOUND', `memberIds [${memberIds}] holds an unknown id`);
  return members;
}

async function handleIssueCoupons(context, { memberIds, ...terms }) {
  assertNotExpired(context, terms.validTo);
  const recipients = memberIds.length > 0 ? await loadRecipients(context, memberIds) : [null];
  return { couponIds: recipients.map((member) => writeCoupon(context, { ...terms, member })) };
}

async function updateUnusedCoupon({ documents }, couponId, fields) {
  const coupon = await documents.getRequired(`coupons/${couponId}`);
  if (coupon.used) throw new DomainError('COUPON_USED', `coupon ${couponId} is used`);
  documents.update(`coupons/${couponId}`, fields);
}

async function handleUpdateCoupon(context, { couponId, name, type, value, validFrom, validTo }) {
  assertNotExpired(context, validTo);
  await updateUnusedCoupon(context, couponId, { name, type, value, validFrom, validTo });
}

async function handleCancelCoupon(context, { couponId }) {
  await updateUnusedCoupon(context, couponId, { active: false });
}

export const issueCoupons = { access: 'promotion.manage', schema: issueCouponsSchema, handler: handleIssueCoupons };
export const updateCoupon = { access: 'promotion.manage', schema: updateCouponSchema, handler: handleUpdateCoupon };
export const cancelCoupon = { access: 'promotion.manage', schema: cancelCouponSchema, handler: handleCancelCoupon };
