// What must be true according to the journal alone.

/** A Map from session id to its last acknowledged `settleSession` entry, unless that was reversed since. */
export function mapStandingSettlements(journal) {
  const settlements = new Map();
  for (const entry of journal.listAcknowledged('settleSession', 'reverseSettlement')) {
    if (entry.commandName === 'settleSession') settlements.set(entry.input.sessionId, entry);
    else settlements.delete(entry.input.sessionId);
  }
  return settlements;
}

/** Adds `value` to the number under `key` in the Map `totals`. */
export function addToTotal(totals, key, value) {
  totals.set(key, (totals.get(key) ?? 0) + value);
}

export function listSessionIds(journal, commandName) {
  return journal.listAcknowledged(commandName).map(({ input }) => input.sessionId);
}
