import { groupBy } from '../groupBy.js';
import { fromCents, subtractAmount, sumAmounts } from '../money.js';
import { PAYMENT_METHODS } from '../sessions/payments.js';
import { calculateSessionTotals } from '../sessions/sessionTotals.js';
import { listShiftEntries, sumEntryCash } from './cashShift.js';

// Keeps a DailyClose far below the size limit of a document. The counts and amounts by kind stay complete.
const MAX_LISTED_EXCEPTIONS_PER_USER = 50;

const TOTAL_AMOUNT_NAMES = [
  'revenue',
  'netRevenue',
  'topup',
  'bonusGranted',
  'exchange',
  'reversal',
  'writeOff',
  'giftLine',
  'bonusSpent',
  'coupon',
  'discount',
];
const TOTAL_COUNT_NAMES = ['transactionCount', 'topupCount', 'exchangeCount', 'reversalCount', 'writeOffCount'];

/** The figures of a DailyClose that follow from a day's summary counters. */
export function buildDayFigures({ totals = {}, byMethod = {}, byCategory = {} }, categoryNamesById) {
  return {
    totals: Object.fromEntries([
      ...TOTAL_AMOUNT_NAMES.map((name) => [name, fromCents(totals[`${name}Cents`] ?? 0)]),
      ...TOTAL_COUNT_NAMES.map((name) => [name, totals[name] ?? 0]),
    ]),
    methods: PAYMENT_METHODS.map((method) => ({
      method,
      revenue: fromCents(byMethod[method]?.revenueCents ?? 0),
      topup: fromCents(byMethod[method]?.topupCents ?? 0),
    })),
    categories: Object.entries(byCategory)
      .filter(([, counters]) => counters.revenueCents)
      .sort(([, left], [, right]) => right.revenueCents - left.revenueCents)
      .map(([id, { revenueCents }]) => ({ id, name: categoryNamesById[id] ?? null, revenue: fromCents(revenueCents) })),
  };
}

/** Sales and top-ups taken by `method`, which is what its provider or the drawer received. */
export function getMethodTotal({ methods }, method) {
  const { revenue, topup } = methods.find((row) => row.method === method);
  return sumAmounts([revenue, topup]);
}

/** Cash from sales and top-ups, less cash exchanges. */
export function getNetCash(figures) {
  return subtractAmount(getMethodTotal(figures, 'cash'), figures.totals.exchange);
}

/** `shifts` holds every shift that overlaps the `entries` of `date`; those that began on `date` are reported. */
export function buildCashFigures({ date, entries, shifts }) {
  const shiftEntries = new Set(shifts.flatMap((shift) => listShiftEntries(shift, entries)));
  const cashShifts = shifts.filter((shift) => shift.businessDate === date && shift.status === 'counted');
  return {
    cashShifts,
    cashVariance: sumAmounts(cashShifts.map((shift) => shift.variance)),
    cashOutsideShifts: sumEntryCash(entries.filter((entry) => !shiftEntries.has(entry))),
  };
}

function listGroups(items, field) {
  return [...groupBy(items, field).values()];
}

function summariseKind(exceptions) {
  const amounts = exceptions.map((exception) => exception.amount).filter(Boolean);
  return { kind: exceptions[0].kind, count: exceptions.length, amount: amounts.length ? sumAmounts(amounts) : null };
}

/** Staff members with the most exceptions come first. */
export function groupExceptionsByStaff(exceptions) {
  const latestFirst = [...exceptions].sort((left, right) => right.at - left.at);
  return listGroups(latestFirst, 'userId')
    .map((userExceptions) => ({
      userId: userExceptions[0].userId,
      userName: userExceptions[0].userName,
      count: userExceptions.length,
      kinds: listGroups(userExceptions, 'kind').map(summariseKind),
      items: userExceptions
        .slice(0, MAX_LISTED_EXCEPTIONS_PER_USER)
        .map(({ id, kind, at, subject, amount, minutes = null, reason }) => ({
          id,
          kind,
          at,
          subject,
          amount,
          minutes,
          reason,
        })),
    }))
    .sort((left, right) => right.count - left.count);
}

/** The unsettled bills that began before `dayEndAt`, priced at `now`. A reversed bill keeps its business date. */
export function listCarriedBills({ sessions, date, dayEndAt, now }) {
  return sessions
    .filter((session) => session.startedAt < dayEndAt || session.businessDate === date)
    .sort((left, right) => left.startedAt - right.startedAt)
    .map((session) => ({
      sessionId: session.id,
      status: session.businessDate === date ? 'reversed' : session.status,
      tableLabel: session.tableLabel,
      startedAt: session.startedAt,
      amount: calculateSessionTotals(session, now).amountDue,
    }));
}

/** These can be settled again or voided only while their date is open. */
export function listReversedBills({ carriedBills }) {
  return carriedBills.filter((bill) => bill.status === 'reversed');
}
