import { DomainError } from '../../domain/errors.js';
import { calculateForfeitedBonus, getPaidInBalance } from '../../domain/members/cardBalance.js';
import { exchangeBalanceSchema } from '../../domain/members/schemas.js';
import { compareAmounts, negateAmount, sumAmounts } from '../../domain/money.js';
import { getPostingDate } from '../ledger/postLedgerEntry.js';
import { assertMemberPin } from './memberPin.js';
import { postCardEvent } from './postCardChange.js';

async function handleExchangeBalance(context, { memberId, amount, pin }) {
  const [member, businessDate] = await Promise.all([
    context.documents.getRequired(`members/${memberId}`),
    getPostingDate(context),
  ]);
  const paidInBalance = getPaidInBalance(member);
  if (compareAmounts(amount, paidInBalance) > 0) {
    throw new DomainError('EXCEEDS_PAID_IN', `amount ${amount} exceeds paid-in balance ${paidInBalance}`, {
      field: 'amount',
      balance: paidInBalance,
    });
  }
  await assertMemberPin(context, member, pin);
  const forfeitedBonus = calculateForfeitedBonus(member, amount);
  const { balanceAfter } = postCardEvent(context, {
    member,
    businessDate,
    entry: {
      kind: 'exchange',
      amount,
      bonusAmount: forfeitedBonus,
      payments: [{ method: 'cash', amount: negateAmount(amount) }],
    },
    change: {
      type: 'cash_exchange',
      amount: negateAmount(sumAmounts([amount, forfeitedBonus])),
      bonusAmount: negateAmount(forfeitedBonus),
      method: 'cash',
    },
  });
  return { balanceAfter, forfeitedBonus, businessDate };
}

export const exchangeBalance = {
  access: 'member.exchange',
  schema: exchangeBalanceSchema,
  handler: handleExchangeBalance,
};
