import { DomainError } from '../errors.js';
import { addMonths, getMonth, getStoreDate } from '../time.js';

/** Months up to the last finalised one are locked, also those before the first payroll. */
export function isMonthLocked(month, lastFinalisedMonth) {
  return lastFinalisedMonth !== null && month <= lastFinalisedMonth;
}

export function createMonthLockedError(month, field) {
  return new DomainError('PAYROLL_FINALISED', `payroll for month ${month} is finalised`, { field });
}

/** The month to finalise next. Before the first payroll that is last month, or null if no store existed then. */
export function findDueMonth({ lastFinalisedMonth, stores, now }) {
  if (lastFinalisedMonth !== null) return addMonths(lastFinalisedMonth, 1);
  const getStoreMonth = (store, timestampMs) => getMonth(getStoreDate(store, timestampMs));
  const olderStore = stores.find((store) => getStoreMonth(store, store.createdAt) < getStoreMonth(store, now));
  return olderStore ? addMonths(getStoreMonth(olderStore, now), -1) : null;
}

/** The DomainError for which `month` cannot be finalised, or null. */
export function findFinalisingError({ month, lastFinalisedMonth, stores, unpairedCount, now }) {
  if (isMonthLocked(month, lastFinalisedMonth)) return createMonthLockedError(month);
  if (stores.some((store) => getMonth(getStoreDate(store, now)) <= month)) {
    return new DomainError('PAYROLL_MONTH_RUNNING', `month ${month} has not ended in every store`);
  }
  if (lastFinalisedMonth !== null && month !== addMonths(lastFinalisedMonth, 1)) {
    return new DomainError('PAYROLL_OUT_OF_ORDER', `month ${month} does not follow ${lastFinalisedMonth}`);
  }
  if (unpairedCount > 0) {
    return new DomainError('PAYROLL_UNPAIRED_PUNCH', `month ${month} has ${unpairedCount} unpaired punches`, {
      count: unpairedCount,
    });
  }
  return null;
}
