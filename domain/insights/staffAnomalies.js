import { poissonDistribution, sum } from 'simple-statistics';
import { sumAmounts, ZERO_AMOUNT } from '../money.js';

export const STAFF_WINDOW_DAYS = 28;

const EXCEPTION_KINDS = ['void', 'reversal', 'discount', 'cash_variance'];
// Only holders of `session.reverse` make these, on any cashier's bill.
const SUPERVISOR_KINDS = ['void', 'reversal'];
const MIN_EVENT_COUNT = 4;
const MIN_RATIO = 2;
const MIN_COMPARED_BILLS = 100;
// One event in this many bills is ordinary, even where colleagues have none.
const ORDINARY_BILLS_PER_EVENT = { void: 100, reversal: 100, discount: 50, cash_variance: 500 };
const SIGNIFICANCE = 0.001;

function isImprobable(eventCount, expectedCount) {
  if (eventCount < MIN_EVENT_COUNT || eventCount < MIN_RATIO * expectedCount) return false;
  return 1 - sum(poissonDistribution(expectedCount).slice(0, eventCount)) < SIGNIFICANCE;
}

function findAnomaly(person, kind, staff, exceptions) {
  const kindExceptions = exceptions.filter((exception) => exception.kind === kind);
  const ownExceptions = kindExceptions.filter(({ userId }) => userId === person.id);
  const totalBills = sum(staff.map(({ billCount }) => billCount));
  const billCount = Math.max(person.canReverse && SUPERVISOR_KINDS.includes(kind) ? totalBills : person.billCount, 1);
  const colleagueRate =
    (kindExceptions.length - ownExceptions.length) / Math.max(totalBills - person.billCount, MIN_COMPARED_BILLS);
  const expectedCount = billCount * Math.max(colleagueRate, 1 / ORDINARY_BILLS_PER_EVENT[kind]);
  if (!isImprobable(ownExceptions.length, expectedCount)) return [];

  const evidence = {
    userId: person.id,
    name: person.name,
    exceptionKind: kind,
    eventCount: ownExceptions.length,
    expectedCount: Math.ceil(expectedCount),
    billCount,
    amount: sumAmounts(ownExceptions.map(({ amount }) => amount ?? ZERO_AMOUNT)),
  };
  return [{ topic: 'staffAnomaly', evidence }];
}

/** `staff` are `{ id, name, billCount, canReverse }`. Flags counts that a Poisson test finds too high to be chance. */
export function suggestStaffReviews(staff, exceptions) {
  return staff.flatMap((person) => EXCEPTION_KINDS.flatMap((kind) => findAnomaly(person, kind, staff, exceptions)));
}
