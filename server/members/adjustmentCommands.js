import { DomainError } from '../../domain/errors.js';
import { assertBalanceLimit, getPaidInBalance } from '../../domain/members/cardBalance.js';
import { adjustBalanceSchema, adjustPointsSchema } from '../../domain/members/schemas.js';
import { compareAmounts, negateAmount, ZERO_AMOUNT } from '../../domain/money.js';
import { getPostingDate } from '../ledger/postLedgerEntry.js';
import { postBalanceAdjustment } from './postCardChange.js';

function assertDeductible(member, { part, amount }) {
  const partBalance = part === 'bonus' ? member.bonusBalance : getPaidInBalance(member);
  if (compareAmounts(amount, partBalance) > 0) {
    throw new DomainError('EXCEEDS_BALANCE_PART', `amount ${amount} exceeds ${part} balance ${partBalance}`, {
      field: 'amount',
      balance: partBalance,
    });
  }
}

async function handleAdjustBalance(context, input) {
  const { memberId, direction, part, reason } = input;
  const [member, businessDate] = await Promise.all([
    context.documents.getRequired(`members/${memberId}`),
    getPostingDate(context),
  ]);
  if (direction === 'add') assertBalanceLimit(member, input.amount);
  else assertDeductible(member, input);

  const amount = direction === 'add' ? input.amount : negateAmount(input.amount);
  const bonusAmount = part === 'bonus' ? amount : ZERO_AMOUNT;
  const { balanceAfter } = postBalanceAdjustment(context, { member, amount, bonusAmount, businessDate, reason });
  return { balanceAfter, businessDate };
}

export function deductPoints({ documents }, member, points) {
  if (points > member.points) {
    throw new DomainError('INSUFFICIENT_POINTS', `points ${points} exceed member.points ${member.points}`, {
      field: 'points',
      count: member.points,
    });
  }
  documents.update(`members/${member.id}`, { points: member.points - points });
}

async function handleAdjustPoints(context, { memberId, direction, points }) {
  const member = await context.documents.getRequired(`members/${memberId}`);
  if (direction === 'add') context.documents.update(`members/${memberId}`, { points: member.points + points });
  else deductPoints(context, member, points);
  Object.assign(context.auditDetails, { memberName: member.name, previousPoints: member.points });
}

export const adjustBalance = { access: 'member.adjust', schema: adjustBalanceSchema, handler: handleAdjustBalance };
export const adjustPoints = { access: 'member.adjust', schema: adjustPointsSchema, handler: handleAdjustPoints };
