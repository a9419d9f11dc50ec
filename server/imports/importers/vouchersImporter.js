import { buildOutcome, refuseEntry } from '../../../domain/imports/entries.js';
import { queryDeals } from '../../../domain/queries/vouchers.js';
import { validateInput } from '../../../domain/schemas.js';
import { voucherSchema } from '../../../domain/vouchers/schemas.js';
import { buildVoucher } from '../../../domain/vouchers/voucher.js';

/** A row that names a saved deal of its platform takes that deal's package, and its values where the row has none. */
function planNewVoucher(entry, { deals, storeId, defaultPlatform }) {
  const { code, dealName } = entry.fields;
  const platform = entry.fields.platform ?? defaultPlatform;
  const deal = deals.find(
    (saved) => saved.platform === platform && saved.name.toLowerCase() === dealName?.toLowerCase(),
  );
  const faceValue = entry.fields.faceValue ?? deal?.faceValue;
  const settleValue = entry.fields.settleValue ?? deal?.settleValue;
  if (!faceValue || !settleValue) {
    return {
      outcome: refuseEntry(entry, { reason: 'VOUCHER_VALUE_MISSING', field: faceValue ? 'settleValue' : 'faceValue' }),
    };
  }
  const terms = { code, platform, faceValue, settleValue };
  const { issues } = validateInput(voucherSchema, { ...terms, storeId });
  if (issues.length > 0) return { outcome: refuseEntry(entry, issues[0]) };
  return { outcome: buildOutcome(entry, 'added', { amount: faceValue }), change: { ...terms, deal } };
}

async function planEntries({ documents, store }, entries, { platform }) {
  const [deals, vouchers] = await Promise.all([
    documents.list(queryDeals()),
    documents.getAll(entries.map(({ fields }) => `vouchers/${fields.code}`)),
  ]);
  return entries.map((entry, index) => {
    if (!vouchers[index]) return planNewVoucher(entry, { deals, storeId: store.id, defaultPlatform: platform });
    return vouchers[index].storeId === store.id
      ? { outcome: buildOutcome(entry, 'unchanged') }
      : { outcome: refuseEntry(entry, { reason: 'VOUCHER_AT_OTHER_STORE' }) };
  });
}

function applyChanges({ documents, store, now }, changes) {
  for (const terms of changes) documents.create(`vouchers/${terms.code}`, buildVoucher({ ...terms, store, at: now }));
}

export const vouchersImporter = { planEntries, applyChanges };
