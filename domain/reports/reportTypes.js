import { ARCHIVE_PRESETS, LIVE_PRESETS } from './periods.js';

export const MAX_EXPORT_ROW_COUNT = 20_000;

const BILL_COLUMNS = ['receiptNumber', 'tableLabel', 'memberName'];
const REVENUE_REPORT = {
  presets: LIVE_PRESETS,
  metric: 'revenueCents',
  figures: [
    'transactionCount',
    'averageBillCents',
    'netRevenueCents',
    'reductionCents',
    'reversalCents',
    'writeOffCents',
  ],
  groupings: ['day', 'store', 'staff', 'method', 'category'],
  groupFigures: ['transactionCount', 'averageBillCents'],
  ledgerFlag: 'isSale',
  columns: [...BILL_COLUMNS, 'staffName', 'methods', 'amount'],
  rowTarget: 'bill',
};
const CARD_CHANGE_REPORT = {
  presets: LIVE_PRESETS,
  metric: 'balanceChangeCents',
  figures: [
    'topupCents',
    'bonusGrantedCents',
    'cardChargeCents',
    'cardRefundCents',
    'adjustmentCents',
    'exchangeCents',
    'forfeitedBonusCents',
  ],
  groupings: ['changeType', 'day', 'store', 'staff'],
  groupFigures: ['topupCents', 'cardSpendCents'],
  ledgerFlag: null,
  columns: ['memberName', 'staffName', 'amount', 'balanceAfter'],
  rowTarget: 'member',
};

/**
 * `metric` is the figure to which every grouping and the rows sum. `figures` are the other totals and `groupFigures`
 * the other columns of a group. Rows are the ledger entries with `ledgerFlag`, or card changes when it is null;
 * `columns` are their fields and `rowTarget` is what they open.
 */
export const REPORTS = {
  revenue: REVENUE_REPORT,
  gifts: {
    presets: LIVE_PRESETS,
    metric: 'giftRevenueCents',
    figures: ['bonusSpentCents', 'giftLineCents'],
    groupings: ['day', 'store', 'staff', 'category'],
    groupFigures: ['bonusSpentCents', 'giftLineCents'],
    ledgerFlag: 'hasGift',
    columns: [...BILL_COLUMNS, 'giftNames', 'bonusAmount', 'amount'],
    rowTarget: 'bill',
  },
  members: {
    presets: LIVE_PRESETS,
    metric: 'memberRevenueCents',
    figures: ['memberTransactionCount', 'averageVisitCents', 'newMemberCount', 'topupCents'],
    groupings: ['day', 'store', 'staff', 'method', 'category'],
    groupFigures: ['memberTransactionCount', 'topupCents'],
    ledgerFlag: 'hasMember',
    columns: ['memberName', 'receiptNumber', 'tableLabel', 'methods', 'amount'],
    rowTarget: 'member',
  },
  balances: { ...CARD_CHANGE_REPORT, figures: [], groupings: ['store', 'day', 'staff'] },
  cardChanges: CARD_CHANGE_REPORT,
  exchange: {
    presets: LIVE_PRESETS,
    metric: 'exchangeCents',
    figures: ['exchangeCount', 'forfeitedBonusCents'],
    groupings: ['day', 'store', 'staff'],
    groupFigures: ['exchangeCount', 'forfeitedBonusCents'],
    ledgerFlag: 'isExchange',
    columns: ['memberName', 'staffName', 'forfeitedAmount', 'amount'],
    rowTarget: 'member',
  },
  coaches: {
    presets: LIVE_PRESETS,
    metric: 'coachRevenueCents',
    figures: ['coachServiceCount', 'coachMinutes'],
    groupings: ['coach', 'day', 'store'],
    groupFigures: ['coachServiceCount', 'coachMinutes'],
    ledgerFlag: 'hasCoach',
    columns: ['coachNames', ...BILL_COLUMNS, 'billedMinutes', 'amount'],
    rowTarget: 'bill',
  },
  archive: {
    ...REVENUE_REPORT,
    presets: ARCHIVE_PRESETS,
    groupings: ['month', ...REVENUE_REPORT.groupings],
  },
};

export const REPORT_TYPES = Object.keys(REPORTS);

// These groupings divide a bill or a day into parts, for which only the metric has a meaning.
const PARTIAL_GROUPINGS = ['method', 'category', 'changeType'];

/** The figures of each group when a report of `type` is grouped by `grouping`; the metric is last. */
export function listGroupFigures(type, grouping) {
  const { metric, groupFigures } = REPORTS[type];
  return PARTIAL_GROUPINGS.includes(grouping) ? [metric] : [...groupFigures, metric];
}
