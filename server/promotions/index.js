import { cancelCoupon, issueCoupons, updateCoupon } from './couponCommands.js';
import { redeemPoints, savePointReward } from './pointRewardCommands.js';
import { saveTopupOffer } from './saveTopupOffer.js';

export const commands = { issueCoupons, updateCoupon, cancelCoupon, saveTopupOffer, savePointReward, redeemPoints };
