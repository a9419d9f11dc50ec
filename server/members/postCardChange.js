import { DomainError } from '../../domain/errors.js';
import { addToBalances, isOverdrawn } from '../../domain/members/cardBalance.js';
import { toCents, ZERO_AMOUNT } from '../../domain/money.js';
import { buildSearchTerms } from '../core/searchTerms.js';
import { listIndexedTerms } from './memberSearchTerms.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';

/**
 * The only writer of a member's balances. `member` was read or created in this transaction, and the signed `amount`
 * includes the signed `bonusAmount`. Returns the CardChange with its id.
 */
export function postCardChange(
  { documents, services, store, user, now },
  { member, type, amount, bonusAmount = ZERO_AMOUNT, businessDate, ...details },
) {
  const balances = addToBalances(member, { amount, bonusAmount });
  if (isOverdrawn(balances)) {
    throw new DomainError(
      'INSUFFICIENT_BALANCE',
      `amount ${amount} with bonusAmount ${bonusAmount} overdraws balance ${member.balance} (memberId=${member.id})`,
      { balance: member.balance },
    );
  }
  const id = services.generateId();
  const cardChange = {
    memberId: member.id,
    memberName: member.name,
    type,
    amount,
    bonusAmount,
    balanceAfter: balances.balance,
    storeId: store.id,
    businessDate,
    byUserId: user.id,
    byUserName: user.name,
    at: now,
    sequence: member.cardChangeCount + 1,
    sessionId: null,
    tableLabel: null,
    ledgerEntryId: null,
    method: null,
    reason: null,
    refundedAt: null,
    ...details,
    searchTerms: [...new Set([...listIndexedTerms(member), ...buildSearchTerms([user.name])])],
  };
  documents.create(`cardChanges/${id}`, cardChange);
  documents.update(`members/${member.id}`, {
    ...balances,
    balanceCents: toCents(balances.balance),
    cardChangeCount: cardChange.sequence,
  });
  return { ...cardChange, id };
}

/** Posts a balance change outside a settle: the ledger entry `entry`, and the CardChange `change` that refers to it. */
export function postCardEvent(context, { member, businessDate, reason = null, entry, change }) {
  const { id: ledgerEntryId } = postLedgerEntry(context, {
    businessDate,
    reason,
    memberId: member.id,
    memberName: member.name,
    ...entry,
  });
  return postCardChange(context, { member, businessDate, reason, ledgerEntryId, ...change });
}

/** An adjustment or an opening balance, with its ledger entry. */
export function postBalanceAdjustment(context, { member, amount, bonusAmount = ZERO_AMOUNT, businessDate, reason }) {
  return postCardEvent(context, {
    member,
    businessDate,
    reason,
    entry: { kind: 'adjustment', amount, bonusAmount },
    change: { type: 'adjust', amount, bonusAmount },
  });
}
