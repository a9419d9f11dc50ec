import { buildOutcome } from '../../../domain/imports/entries.js';
import { isPositiveAmount, sumAmounts } from '../../../domain/money.js';
import { getPostingDate, postLedgerEntry } from '../../ledger/postLedgerEntry.js';
import { loadTiers } from '../../members/loadTiers.js';
import { postCardChange } from '../../members/postCardChange.js';
import { getMemberPhonePath, writeNewMember } from '../../members/writeNewMember.js';

/** A member who exists is left alone, so a repeated import never adds a balance twice. */
async function planEntries({ documents }, entries) {
  const phoneOwners = await documents.getAll(entries.map(({ fields }) => getMemberPhonePath(fields.phone)));
  return entries.map((entry, index) =>
    phoneOwners[index]
      ? { outcome: buildOutcome(entry, 'unchanged') }
      : { outcome: buildOutcome(entry, 'added', { amount: entry.fields.balance }), change: entry.fields },
  );
}

/** One ledger entry covers the batch, because a transaction may increment a summary only 500 times. */
async function postOpeningBalances(context, openings, reason) {
  const businessDate = await getPostingDate(context);
  const { id: ledgerEntryId } = postLedgerEntry(context, {
    kind: 'adjustment',
    businessDate,
    reason,
    amount: sumAmounts(openings.map(({ amount }) => amount)),
    bonusAmount: sumAmounts(openings.map(({ bonusAmount }) => bonusAmount)),
  });
  for (const opening of openings) {
    postCardChange(context, { ...opening, type: 'adjust', businessDate, reason, ledgerEntryId });
  }
}

async function applyChanges(context, changes, { fileName }) {
  const tiers = await loadTiers(context);
  const openings = changes
    .map(({ balance, bonusBalance, ...profile }) => ({
      member: writeNewMember(context, { ...profile, tiers }),
      amount: balance,
      bonusAmount: bonusBalance,
    }))
    .filter(({ amount }) => isPositiveAmount(amount));
  if (openings.length > 0) await postOpeningBalances(context, openings, fileName);
}

export const membersImporter = { planEntries, applyChanges };
