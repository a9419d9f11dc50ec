// Document paths that several features share, relative to the chain document.

export function getDailySummaryPath(storeId, date) {
  return `stores/${storeId}/dailySummaries/${date}`;
}

export function getMonthlySummaryPath(storeId, month) {
  return `stores/${storeId}/monthlySummaries/${month}`;
}

export function getStoreBalancesPath(storeId) {
  return `stores/${storeId}/balances/current`;
}

/** Exists from the start of a daily close until the date is reopened. */
export function getCloseMarkerPath(storeId, date) {
  return `stores/${storeId}/closeMarkers/${date}`;
}

/** Holds `byDay`, the number of members who joined at the store on each business date of `month`. */
export function getMemberJoinsPath(storeId, month) {
  return `stores/${storeId}/memberJoins/${month}`;
}

export const STORE_SUBCOLLECTIONS = [
  'balances',
  'closedDates',
  'closeMarkers',
  'dailySummaries',
  'goodsSales',
  'memberJoins',
  'monthlySummaries',
  'pendingCloses',
];
export const SESSION_SUBCOLLECTIONS = ['orderLines', 'payments'];
