import { compareAmounts, subtractAmount, sumAmounts } from '../money.js';
import { listBaseItems, listPaySegments, listUnpaidLeaveItems } from './basePay.js';
import { calculateCommission } from './commission.js';

const PAY_COMPONENTS = ['base', 'commission', 'deductions'];

function mapComponents(getAmount) {
  return Object.fromEntries(PAY_COMPONENTS.map((component) => [component, getAmount(component)]));
}

function sumItems(items) {
  return sumAmounts(items.map((item) => item.amount));
}

function addTotal(components) {
  const { base, commission, deductions } = components;
  return { ...components, total: subtractAmount(sumAmounts([base, commission]), deductions) };
}

/**
 * What one user earned in `month`, itemised. `terms` is `{ payRates, lastPaidDate, commissionRule }` and `activity` is
 * `{ shifts, leaves, coachCounters, deductions }`.
 */
export function calculateEarnings({ month, terms, activity }) {
  const { shifts, leaves, coachCounters, deductions } = activity;
  const segments = listPaySegments({ month, ...terms });
  const baseItems = listBaseItems({ month, segments, shifts, leaves });
  const services = calculateCommission(terms.commissionRule, coachCounters);
  const deductionItems = [
    ...listUnpaidLeaveItems({ month, segments, leaves }),
    ...deductions.map(({ id, amount, reason, byUserName }) => ({ kind: 'manual', id, amount, reason, byUserName })),
  ];
  return {
    components: { base: sumItems(baseItems), commission: services.amount, deductions: sumItems(deductionItems) },
    baseItems,
    services,
    deductionItems,
    shifts,
  };
}

/** What is still owed for the finalised `month`, or null if the `earned` and `paid` components agree. */
export function calculateAdjustment({ month, earned, paid }) {
  if (PAY_COMPONENTS.every((component) => compareAmounts(earned[component], paid[component]) === 0)) return null;
  return { month, ...addTotal(mapComponents((component) => subtractAmount(earned[component], paid[component]))) };
}

/** Adjustments for finalised months are part of their component, so total = base + commission − deductions holds. */
export function buildPayrollLine({ user, month, earnings, adjustments }) {
  const { components, ...items } = earnings;
  const parts = [components, ...adjustments];
  return {
    userId: user.id,
    userName: user.name,
    period: month,
    ...addTotal(mapComponents((component) => sumAmounts(parts.map((part) => part[component])))),
    ...items,
    adjustments,
  };
}

export function hasPayActivity({ baseItems, services, deductionItems, shifts, adjustments }) {
  return services.serviceCount !== 0 || [baseItems, deductionItems, shifts, adjustments].some(({ length }) => length);
}

export function sumPayrollLines(lines) {
  return addTotal(mapComponents((component) => sumAmounts(lines.map((line) => line[component]))));
}
