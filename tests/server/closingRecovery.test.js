import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDailySummaryPath, getMonthlySummaryPath } from '../../domain/paths.js';
import { closeDay as closeDayDefinition } from '../../server/closing/closeDay.js';
import { runChainTransaction } from '../../server/core/chainDocuments.js';
import { dispatchCommand } from '../../server/core/dispatchCommand.js';
import { assertRefused, getDailySummary } from '../support/billFixtures.js';
import { closeDay, createSettledDay, getDay, reopenDay } from '../support/closingFixtures.js';
import { TEST_DATE } from '../support/createTestChain.js';
import { setHallTime } from '../support/hallTime.js';
import { reverseBill, settleSale } from '../support/saleFixtures.js';

/** Commits the marker and stops, as a server that crashes before `complete` does. */
function interruptClose(chain, input) {
  const commands = { closeDay: { ...closeDayDefinition, complete: undefined } };
  const data = {
    commandName: 'closeDay',
    requestId: 'interrupted',
    input: { storeId: chain.storeId, date: TEST_DATE, ...input },
  };
  return dispatchCommand({ services: chain.services, commands }, { auth: chain.manager.auth, data });
}

function corruptRevenue(chain, path) {
  return runChainTransaction(chain.services.firestore, chain.chainId, (documents) =>
    documents.increment(path, { totals: { revenueCents: 999 }, byDay: { [TEST_DATE]: { revenueCents: 999 } } }),
  );
}

test('an interrupted close already locks the date', async () => {
  const { chain, sessionId } = await createSettledDay();
  await interruptClose(chain);
  assert.equal((await getDay(chain)).status, 'closing');
  await assertRefused(reverseBill(chain, sessionId), 'DAY_CLOSED');
});

test('retrying an interrupted close completes it', async () => {
  const { chain } = await createSettledDay();
  await interruptClose(chain);
  await chain.manager.execute('closeDay', { storeId: chain.storeId, date: TEST_DATE }, { requestId: 'interrupted' });
  assert.equal((await getDay(chain)).status, 'closed');
});

test('another user resumes an interrupted close with what was first entered', async () => {
  const { chain } = await createSettledDay();
  await interruptClose(chain, { providerMobileTotal: '12' });
  await chain.owner.execute('closeDay', { storeId: chain.storeId, date: TEST_DATE });
  const { report } = await getDay(chain);
  assert.deepEqual([report.closedByName, report.providerMobileTotal], ['Wang Jing', '12.00']);
});

test('replaying a close does not undo a reopening', async () => {
  const { chain } = await createSettledDay();
  const input = { storeId: chain.storeId, date: TEST_DATE };
  await chain.manager.execute('closeDay', input, { requestId: 'close' });
  await reopenDay(chain);
  await chain.manager.execute('closeDay', input, { requestId: 'close' });
  assert.equal((await getDay(chain)).status, 'open');
});

test('the ledger wins over a wrong daily summary, and the difference is recorded', async () => {
  const { chain } = await createSettledDay();
  const expectedSummary = await getDailySummary(chain);
  await corruptRevenue(chain, getDailySummaryPath(chain.storeId, TEST_DATE));
  const { totals, summaryDifferences } = await closeDay(chain);
  assert.equal(totals.revenue, '200.00');
  assert.deepEqual(await getDailySummary(chain), expectedSummary);
  assert.deepEqual(
    summaryDifferences.find(({ counter }) => counter === 'daily.totals.revenueCents'),
    { counter: 'daily.totals.revenueCents', stored: 20999, recomputed: 20000 },
  );
});

test('a difference from the ledger is logged', async () => {
  const { chain } = await createSettledDay();
  await corruptRevenue(chain, getDailySummaryPath(chain.storeId, TEST_DATE));
  await closeDay(chain);
  assert.deepEqual(chain.services.logger.messages, [
    `summary differed from the ledger (chainId=${chain.chainId}, storeId=${chain.storeId}, date=${TEST_DATE})`,
  ]);
});

test('a wrong monthly summary is rebuilt with its other days intact', async () => {
  const { chain } = await createSettledDay();
  setHallTime(chain, '2027-01-09 12:00');
  await settleSale(chain, '30.00', 'mobile');
  const path = getMonthlySummaryPath(chain.storeId, '2027-01');
  const expectedSummary = await chain.documents.get(path);
  await corruptRevenue(chain, path);
  await closeDay(chain);
  assert.deepEqual(await chain.documents.get(path), expectedSummary);
});

test('counters that a reversal brought back to zero are no difference', async () => {
  const { chain, sessionId } = await createSettledDay();
  await reverseBill(chain, sessionId);
  assert.deepEqual((await closeDay(chain)).summaryDifferences, []);
});
