import { MAX_TERM_LENGTH, normalizeSearchTerm } from '../searchTerm.js';
import { getStoreDate } from '../time.js';

/** The status filters of Platform orders, as parameters of `queryVouchers`. */
export const VOUCHER_FILTERS = {
  unused: { status: 'unused' },
  redeemed: { status: 'redeemed' },
  receivable: { status: 'redeemed', settledAt: null },
  refunded: { status: 'refunded' },
};

/** A receivable older than this is flagged. */
export const OVERDUE_DAY_COUNT = 14;

const SEARCHED_SUFFIX_LENGTH = 4;

function listCodeSearchTerms(code) {
  const term = normalizeSearchTerm(code);
  const prefixes = Array.from({ length: Math.min(term.length, MAX_TERM_LENGTH) }, (_, index) =>
    term.slice(0, index + 1),
  );
  return [...new Set([...prefixes, normalizeSearchTerm(code.slice(-SEARCHED_SUFFIX_LENGTH))])];
}

/** `businessDate` and `statusAt` date the latest change of status; lists filter and sort by them. */
export function buildStatusFields({ status, store, at }) {
  return { status, businessDate: getStoreDate(store, at), statusAt: at };
}

/** What a voucher takes from its saved deal, which may be null. */
export function getDealFields(deal) {
  return { dealId: deal?.id ?? null, dealName: deal?.name ?? null, packageId: deal?.packageId ?? null };
}

/** The document of a new, unused voucher. */
export function buildVoucher({
  code,
  store,
  at,
  platform,
  faceValue,
  settleValue,
  deal = null,
  isCounterEntry = false,
}) {
  return {
    code,
    storeId: store.id,
    platform,
    faceValue,
    settleValue,
    ...getDealFields(deal),
    ...buildStatusFields({ status: 'unused', store, at }),
    isCounterEntry,
    createdAt: at,
    redeemedAt: null,
    sessionId: null,
    settledAt: null,
    paidAmount: null,
    searchTerms: listCodeSearchTerms(code),
  };
}

export function isReceivable(voucher) {
  return voucher.status === 'redeemed' && voucher.settledAt === null;
}

/** 'unused', 'receivable', 'paid' or 'refunded'. */
export function getVoucherStage(voucher) {
  if (voucher.status !== 'redeemed') return voucher.status;
  return isReceivable(voucher) ? 'receivable' : 'paid';
}
