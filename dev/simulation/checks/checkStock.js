import { addToTotal, listSessionIds, mapStandingSettlements } from './journalFacts.js';

function addToLevel(levels, warehouseId, goodsId, qty) {
  if (warehouseId) addToTotal(levels, `${warehouseId}_${goodsId}`, qty);
}

function expectLevels({ state, expectEqual }, expectedLevels, sourceName) {
  const levels = new Map(state.stockLevels.map(({ id, qty }) => [id, qty]));
  for (const id of new Set([...levels.keys(), ...expectedLevels.keys()])) {
    expectEqual(`stock level ${id} against ${sourceName}`, levels.get(id) ?? 0, expectedLevels.get(id) ?? 0);
  }
}

function checkMovesEqualLevels(context) {
  const levels = new Map();
  for (const { fromWh, toWh, goodsId, qty } of context.state.stockMoves.filter(({ status }) => status === 'approved')) {
    addToLevel(levels, fromWh, goodsId, -qty);
    addToLevel(levels, toWh, goodsId, qty);
  }
  expectLevels(context, levels, 'its moves');
}

function listApprovedTransfers(journal) {
  const approvals = journal.listAcknowledged('reviewRequest').filter(({ input }) => input.decision === 'approved');
  const approvedIds = new Set(approvals.map(({ input }) => input.requestId));
  return journal.listAcknowledged('transferStock').filter(({ result }) => approvedIds.has(result.requestId));
}

function checkCommandsEqualLevels(context) {
  const { journal, state } = context;
  const levels = new Map();
  function addToSalesLevel(storeId, goodsId, qty) {
    addToLevel(levels, state.stores.find(({ id }) => id === storeId).salesWarehouseId, goodsId, qty);
  }

  for (const { input } of journal.listAcknowledged('receivePurchase')) {
    for (const { goodsId, qty } of input.lines) addToSalesLevel(input.storeId, goodsId, qty);
  }
  for (const { input, result } of journal.listAcknowledged('countStock')) {
    for (const { goodsId, varianceQty } of result.lines) addToSalesLevel(input.storeId, goodsId, varianceQty);
  }
  for (const { input } of listApprovedTransfers(journal)) {
    for (const { goodsId, qty } of input.lines) {
      addToLevel(levels, input.fromWarehouseId, goodsId, -qty);
      addToLevel(levels, input.toWarehouseId, goodsId, qty);
    }
  }
  const consumedIds = new Set([
    ...mapStandingSettlements(journal).keys(),
    ...listSessionIds(journal, 'writeOffSession'),
  ]);
  for (const { storeId, lines } of state.sessions.filter(({ id }) => consumedIds.has(id))) {
    for (const { refId, qty } of lines.filter((line) => line.tracksStock)) addToSalesLevel(storeId, refId, -qty);
  }
  expectLevels(context, levels, 'the acknowledged commands');
}

export const stockChecks = [checkMovesEqualLevels, checkCommandsEqualLevels];
