import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMonthlySummaryPath } from '../../domain/paths.js';
import { queryInsights } from '../../domain/queries/insights.js';
import { DAY_MS } from '../../domain/time.js';
import { proposeMonthlyFinance } from '../../server/insights/createInsightFunctions.js';
import { createTestChain } from '../support/createTestChain.js';
import { arrangeFinishedMonth, sellAtCounter, SHARES } from '../support/insightFixtures.js';

function listInsights({ documents, storeId }, kind) {
  return documents.list(queryInsights({ storeId, kind }));
}

function regenerateInsights({ manager, storeId }) {
  return manager.execute('generateInsights', { storeId });
}

async function arrangeSplit() {
  const chain = await createTestChain();
  const { sessionId } = await arrangeFinishedMonth(chain);
  const [split] = await listInsights(chain, 'revenue_split');
  return { chain, sessionId, split, input: { storeId: chain.storeId, insightId: split.id, expectedAmount: '1000.01' } };
}

test('a new store is told how much history it needs and gets nothing else', async () => {
  const chain = await createTestChain();
  await regenerateInsights(chain);
  const insights = await listInsights(chain);
  assert.deepEqual(
    insights.map(({ topic, evidence }) => [topic, evidence]),
    [['notEnoughHistory', { historyDays: 0, requiredDays: 28 }]],
  );
});

test('four weeks of sales give a forecast and a reorder of the goods that sold', async () => {
  const chain = await createTestChain();
  const { goodsId } = await sellAtCounter(chain, { name: 'Peanuts', price: '8', tracksStock: true });
  chain.clock.advance(27 * DAY_MS);
  await sellAtCounter(chain, { goodsId, qty: 14 });
  chain.clock.advance(DAY_MS);
  await regenerateInsights(chain);
  assert.deepEqual(
    (await listInsights(chain, 'suggestion')).map(({ topic }) => topic),
    ['forecast', 'stockout'],
  );
});

test("another store's sales raise no reorder", async () => {
  const chain = await createTestChain();
  const { goodsId } = await sellAtCounter(chain, { name: 'Peanuts', price: '8', tracksStock: true });
  chain.clock.advance(27 * DAY_MS);
  const otherStore = { ...chain, storeId: chain.otherStoreId, cashier: chain.otherManager };
  await sellAtCounter(otherStore, { goodsId, qty: 14 });
  chain.clock.advance(DAY_MS);
  await regenerateInsights(chain);
  assert.deepEqual(
    (await listInsights(chain, 'suggestion')).map(({ topic }) => topic),
    ['forecast'],
  );
});

test('regenerating replaces the unapplied insights', async () => {
  const chain = await createTestChain();
  await regenerateInsights(chain);
  await regenerateInsights(chain);
  assert.equal((await listInsights(chain)).length, 1);
});

test('a split is proposed from net revenue and sums to the cent', async () => {
  const { split } = await arrangeSplit();
  assert.deepEqual(
    split.evidence.parts.map(({ amount }) => amount),
    ['700.01', '300.00'],
  );
});

test('applying a split needs payroll.manage', async () => {
  const { chain, input } = await arrangeSplit();
  await assert.rejects(chain.manager.execute('applyInsight', input), { reason: 'PERMISSION_DENIED' });
});

test('a split is recorded once, also after regenerating', async () => {
  const { chain, input } = await arrangeSplit();
  await chain.owner.execute('applyInsight', input);
  await regenerateInsights(chain);
  await assert.rejects(chain.owner.execute('applyInsight', input), { reason: 'INSIGHT_APPLIED' });
});

test('applying a split rewrites no sales figure', async () => {
  const { chain, input } = await arrangeSplit();
  const summaryPath = getMonthlySummaryPath(chain.storeId, '2026-12');
  const expectedSummary = await chain.documents.get(summaryPath);
  await chain.owner.execute('applyInsight', input);
  assert.deepEqual(await chain.documents.get(summaryPath), expectedSummary);
});

test("a split is refused once its month's revenue has changed", async () => {
  const { chain, input, sessionId } = await arrangeSplit();
  await chain.manager.execute('reverseSettlement', { storeId: chain.storeId, sessionId, reason: 'Wrong bill' });
  await assert.rejects(chain.owner.execute('applyInsight', input), { reason: 'INSIGHT_OUTDATED' });
});

test('the scheduled run proposes a month once it has ended', async () => {
  const { chain } = await arrangeSplit();
  await sellAtCounter(chain, { name: 'Cola', price: '5' });
  chain.clock.advance(25 * DAY_MS);
  await proposeMonthlyFinance(chain.services, chain.chainId);
  assert.deepEqual(
    (await listInsights(chain, 'revenue_split')).map(({ evidence }) => evidence.month),
    ['2027-01', '2026-12'],
  );
});

test('shares that do not make 100% are refused', async () => {
  const { owner, storeId } = await createTestChain();
  await assert.rejects(owner.execute('saveRevenueShares', { storeId, shares: SHARES.slice(1) }), /SHARES_NOT_100/);
});

test('applying a tax note records a provision of its estimate', async () => {
  const { chain } = await arrangeSplit();
  const { owner, storeId } = chain;
  await owner.execute('saveTaxSettings', { storeId, ratePct: '3', threshold: '0', thresholdRule: 'all' });
  const [note] = await listInsights(chain, 'tax_note');
  await owner.execute('applyInsight', { storeId, insightId: note.id, expectedAmount: '30.00' });
  assert.equal((await chain.documents.get(`distributions/${note.id}`)).amount, '30.00');
});
