import { sumBy } from '../cents.js';
import { addToTotal, listSessionIds, mapStandingSettlements } from './journalFacts.js';

const LEDGER_KIND_BY_COMMAND = {
  settleSession: 'settle',
  reverseSettlement: 'reversal',
  correctPaymentMethod: 'correction',
  writeOffSession: 'write_off',
  topUpMember: 'topup',
  refundTopup: 'topup_refund',
  adjustBalance: 'adjustment',
  exchangeBalance: 'exchange',
  recordVoucherPayout: 'payout',
};

function checkOutcomes({ journal, state, expectEqual }) {
  const appliedIds = new Set(state.auditLog.map(({ id }) => id));
  for (const { requestId, commandName, outcome, reason } of journal.entries.values()) {
    const expectedOutcome = appliedIds.has(requestId) ? 'acknowledged' : 'refused';
    expectEqual(`outcome shown for ${commandName} ${requestId} (reason=${reason})`, outcome, expectedOutcome);
  }
}

function checkLedgerCounts({ journal, state, expectEqual }) {
  for (const [commandName, kind] of Object.entries(LEDGER_KIND_BY_COMMAND)) {
    const entryCount = state.ledgerEntries.filter((entry) => entry.kind === kind).length;
    expectEqual(`count of ${kind} ledger entries`, entryCount, journal.listAcknowledged(commandName).length);
  }
}

function checkSessionStatuses({ journal, state, expectEqual }) {
  const createdIds = [...listSessionIds(journal, 'openSession'), ...listSessionIds(journal, 'createRetailSession')];
  expectEqual('count of sessions', state.sessions.length, createdIds.length);
  const settlements = mapStandingSettlements(journal);
  const voidIds = new Set([...listSessionIds(journal, 'voidSession'), ...listSessionIds(journal, 'writeOffSession')]);
  for (const { id, status } of state.sessions) {
    expectEqual(`session ${id} is settled`, status === 'settled', settlements.has(id));
    expectEqual(`session ${id} is void`, status === 'void', voidIds.has(id));
  }
}

function checkGoodsQuantities({ journal, state, expectEqual }) {
  const expectedQuantities = new Map();
  for (const { commandName, input } of journal.listAcknowledged('addGoodsLine', 'removeGoodsLine')) {
    addToTotal(expectedQuantities, input.sessionId, commandName === 'addGoodsLine' ? input.qty : -input.qty);
  }
  for (const { id, lines } of state.sessions) {
    const qty = sumBy(lines, (line) => (line.kind === 'goods' ? line.qty : 0));
    expectEqual(`units of goods on session ${id}`, qty, expectedQuantities.get(id) ?? 0);
  }
}

/** Every acknowledged command took effect once, and every refused one not at all. */
export const commandChecks = [checkOutcomes, checkLedgerCounts, checkSessionStatuses, checkGoodsQuantities];
