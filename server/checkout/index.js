import { billQueries } from './billQueries.js';
import { voidSession, writeOffSession } from './closeUnpaidSession.js';
import { correctPaymentMethod } from './correctPaymentMethod.js';
import { applyCoupon, removeCoupon } from './couponCommands.js';
import { reductionCommands } from './reductionCommands.js';
import { reverseSettlement } from './reverseSettlement.js';
import { settleSession } from './settleSession.js';

export const commands = {
  settleSession,
  reverseSettlement,
  correctPaymentMethod,
  voidSession,
  writeOffSession,
  applyCoupon,
  removeCoupon,
  ...reductionCommands,
};
export const queries = billQueries;
