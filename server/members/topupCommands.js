import { DomainError } from '../../domain/errors.js';
import { assertBalanceLimit, getRefundAmounts, isTopupSpent } from '../../domain/members/cardBalance.js';
import { refundTopupSchema, topUpMemberSchema } from '../../domain/members/schemas.js';
import { subtractAmount, sumAmounts, ZERO_AMOUNT } from '../../domain/money.js';
import { getPostingDate } from '../ledger/postLedgerEntry.js';
import { postCardEvent } from './postCardChange.js';

async function loadOfferBonus({ documents }, { offerId, amount }) {
  if (!offerId) return ZERO_AMOUNT;
  const offer = await documents.getRequired(`topupOffers/${offerId}`);
  if (!offer.active || offer.amount !== amount) {
    throw new DomainError('OFFER_UNAVAILABLE', `offer ${offerId} is inactive or not for amount ${amount}`);
  }
  return offer.bonusAmount;
}

async function handleTopUpMember(context, input) {
  const { memberId, amount, method } = input;
  const [member, bonusAmount, businessDate] = await Promise.all([
    context.documents.getRequired(`members/${memberId}`),
    loadOfferBonus(context, input),
    getPostingDate(context),
  ]);
  const creditedAmount = sumAmounts([amount, bonusAmount]);
  assertBalanceLimit(member, creditedAmount);
  const { id, balanceAfter } = postCardEvent(context, {
    member,
    businessDate,
    entry: { kind: 'topup', amount, bonusAmount, payments: [{ method, amount }] },
    change: { type: 'topup', amount: creditedAmount, bonusAmount, method },
  });
  return { cardChangeId: id, balanceAfter, businessDate };
}

async function loadRefundableTopup({ documents }, { storeId, cardChangeId }) {
  const topup = await documents.getRequired(`cardChanges/${cardChangeId}`, { storeId });
  if (topup.type !== 'topup') {
    throw new DomainError('NOT_A_TOPUP', `cardChange ${cardChangeId} has type "${topup.type}"`);
  }
  if (topup.refundedAt) throw new DomainError('TOPUP_ALREADY_REFUNDED', `cardChange ${cardChangeId} is refunded`);
  return topup;
}

async function handleRefundTopup(context, input) {
  const { documents, now } = context;
  const [topup, businessDate] = await Promise.all([loadRefundableTopup(context, input), getPostingDate(context)]);
  const member = await documents.getRequired(`members/${topup.memberId}`);
  if (isTopupSpent(member, topup)) {
    throw new DomainError('TOPUP_SPENT', `balance ${member.balance} no longer covers cardChange ${topup.id}`);
  }
  const { method } = topup;
  const change = { type: 'refund', ...getRefundAmounts(topup), method };
  const { bonusAmount } = change;
  const amount = subtractAmount(change.amount, bonusAmount);
  const { balanceAfter } = postCardEvent(context, {
    member,
    businessDate,
    reason: input.reason,
    entry: {
      kind: 'topup_refund',
      amount,
      bonusAmount,
      payments: [{ method, amount }],
      reversesId: topup.ledgerEntryId,
    },
    change,
  });
  documents.update(`cardChanges/${topup.id}`, { refundedAt: now });
  return { balanceAfter, businessDate };
}

export const topUpMember = { access: 'member.topup', schema: topUpMemberSchema, handler: handleTopUpMember };
export const refundTopup = { access: 'member.adjust', schema: refundTopupSchema, handler: handleRefundTopup };
