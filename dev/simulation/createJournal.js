/**
 * What the devices asked for and what they were told: the simulation's own record, from which every expectation is
 * computed. An entry's `outcome` is null, 'acknowledged' (with `result`) or 'refused' (with `reason`).
 */
export function createJournal() {
  const entries = new Map();
  const violations = new Set();
  const faultCounts = {};
  let commitCount = 0;

  function recordOutcome(requestId, fields) {
    const entry = entries.get(requestId);
    if (entry.outcome && entry.outcome !== fields.outcome) {
      violations.add(`${entry.commandName} ${requestId} was reported as ${entry.outcome}, then as ${fields.outcome}`);
    }
    Object.assign(entry, fields);
  }

  return {
    entries,
    violations,
    faultCounts,
    addCommand({ requestId, commandName, input }) {
      entries.set(requestId, { requestId, commandName, input, outcome: null, commitIndex: null });
    },
    recordAcknowledgement: (requestId, result) => recordOutcome(requestId, { outcome: 'acknowledged', result }),
    recordRefusal: (requestId, { reason }) => recordOutcome(requestId, { outcome: 'refused', reason }),
    /** Notes the order in which the server first accepted each command. */
    recordCommit(requestId) {
      commitCount += 1;
      entries.get(requestId).commitIndex ??= commitCount;
    },
    countFault(faultName) {
      faultCounts[faultName] = (faultCounts[faultName] ?? 0) + 1;
    },
    /** In the order in which the server accepted them. */
    listAcknowledged: (...commandNames) =>
      [...entries.values()]
        .filter(({ commandName, outcome }) => outcome === 'acknowledged' && commandNames.includes(commandName))
        .sort((left, right) => left.commitIndex - right.commitIndex),
  };
}
