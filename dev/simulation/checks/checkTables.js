/** A violation for each table that more than one of the unsettled `sessions` occupies. */
export function listSharedTableViolations(sessions) {
  const tableIds = sessions.map(({ tableId }) => tableId).filter(Boolean);
  return tableIds
    .filter((tableId, index) => tableIds.indexOf(tableId) !== index)
    .map((tableId) => `table ${tableId} has two unsettled sessions`);
}

function checkTableSessions({ state, expectEqual }) {
  const unsettledSessions = state.sessions.filter(({ status }) => status === 'open' || status === 'held');
  for (const table of state.tables) {
    const sessionIds = unsettledSessions.filter(({ tableId }) => tableId === table.id).map(({ id }) => id);
    expectEqual(`unsettled sessions of table ${table.id}`, sessionIds.join(), table.sessionId ?? '');
    expectEqual(`table ${table.id} is free`, table.state === 'free', sessionIds.length === 0);
  }
}

export const tableChecks = [checkTableSessions];
