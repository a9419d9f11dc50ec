import { DomainError } from '../../domain/errors.js';
import { redeemPointsSchema, savePointRewardSchema } from '../../domain/promotions/schemas.js';
import { addDays, getStoreDate } from '../../domain/time.js';
import { deductPoints } from '../members/adjustmentCommands.js';
import { writeCoupon } from './coupons.js';

async function handleSavePointReward({ documents, services }, input) {
  const { rewardId = services.generateId(), ...fields } = input;
  if (input.rewardId) await documents.getRequired(`pointRewards/${rewardId}`);
  documents.set(`pointRewards/${rewardId}`, fields);
  return { rewardId };
}

async function handleRedeemPoints(context, { memberId, rewardId }) {
  const { documents, store, now } = context;
  const [member, reward] = await Promise.all([
    documents.getRequired(`members/${memberId}`),
    documents.getRequired(`pointRewards/${rewardId}`),
  ]);
  if (!reward.active) throw new DomainError('OFFER_UNAVAILABLE', `reward ${rewardId} is inactive`);
  deductPoints(context, member, reward.points);
  const validFrom = getStoreDate(store, now);
  const validTo = addDays(validFrom, reward.validDayCount - 1);
  return { couponId: writeCoupon(context, { ...reward, member, validFrom, validTo }) };
}

export const savePointReward = {
  access: 'promotion.manage',
  schema: savePointRewardSchema,
  handler: handleSavePointReward,
};
export const redeemPoints = {
  access: ['member.topup', 'member.adjust'],
  schema: redeemPointsSchema,
  handler: handleRedeemPoints,
};
