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

export const SESSION_SUBCOLLECTIONS = ['orderLines', 'payments'];
