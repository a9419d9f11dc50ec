export function getDailyClosePath(storeId, date) {
  return `dailyCloses/${storeId}_${date}`;
}

/** A counter by date that is 1 while the date is closed, so that one read covers a month. */
export function getClosedDatesPath(storeId, month) {
  return `stores/${storeId}/closedDates/${month}`;
}

/** What the manager entered for a close, from its marker's commit until its DailyClose is written. */
export function getPendingClosePath(storeId, date) {
  return `stores/${storeId}/pendingCloses/${date}`;
}
