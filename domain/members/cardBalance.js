// `member.balance` includes `member.bonusBalance`; the rest is the paid-in balance.
import { DomainError } from '../errors.js';
import {
  compareAmounts,
  isPositiveAmount,
  MAX_AMOUNT,
  negateAmount,
  scaleAmount,
  subtractAmount,
  sumAmounts,
  ZERO_AMOUNT,
} from '../money.js';

export function getPaidInBalance({ balance, bonusBalance }) {
  return subtractAmount(balance, bonusBalance);
}

/** The part of a card payment of `amount` that comes out of the bonus balance. */
export function calculateBonusSpent(member, amount) {
  return isPositiveAmount(member.balance) ? scaleAmount(amount, member.bonusBalance, member.balance) : ZERO_AMOUNT;
}

/** Exchanging `amount` of the paid-in balance for cash forfeits the same proportion of the bonus. */
export function calculateForfeitedBonus(member, amount) {
  const paidInBalance = getPaidInBalance(member);
  return isPositiveAmount(paidInBalance) ? scaleAmount(amount, member.bonusBalance, paidInBalance) : ZERO_AMOUNT;
}

/** The balances after a change whose signed `amount` includes its signed `bonusAmount`. */
export function addToBalances(member, { amount, bonusAmount }) {
  return {
    balance: sumAmounts([member.balance, amount]),
    bonusBalance: sumAmounts([member.bonusBalance, bonusAmount]),
  };
}

export function isOverdrawn(balances) {
  return compareAmounts(balances.bonusBalance, 0) < 0 || compareAmounts(getPaidInBalance(balances), 0) < 0;
}

/** The signed `amount` and `bonusAmount` that take the CardChange `topup` back off the card. */
export function getRefundAmounts(topup) {
  return { amount: negateAmount(topup.amount), bonusAmount: negateAmount(topup.bonusAmount) };
}

/** True once the card no longer holds both the paid-in part and the bonus of `topup`. */
export function isTopupSpent(member, topup) {
  return isOverdrawn(addToBalances(member, getRefundAmounts(topup)));
}

export function assertBalanceLimit(member, addedAmount) {
  if (compareAmounts(sumAmounts([member.balance, addedAmount]), MAX_AMOUNT) > 0) {
    throw new DomainError('BALANCE_LIMIT', `balance ${member.balance} plus ${addedAmount} exceeds ${MAX_AMOUNT}`, {
      field: 'amount',
      amount: MAX_AMOUNT,
    });
  }
}
