import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { toCents } from '../../domain/money.js';
import { resolvePeriod } from '../../domain/reports/periods.js';
import { REPORT_TYPES, REPORTS } from '../../domain/reports/reportTypes.js';
import { archiveChain } from '../../server/archive/archiveChain.js';
import { TEST_DATE } from '../support/createTestChain.js';
import { createRandomHistory, HISTORY_PERIOD } from '../support/randomHistory.js';
import { listAllRows, loadDashboard, queryReport } from '../support/reportFixtures.js';

const SEEDS = [1, 2];
const PERIODS = [
  HISTORY_PERIOD,
  { preset: 'custom', startDate: '2025-11-30', endDate: '2026-12-31' },
  { preset: 'month' },
  { preset: 'today' },
];

function sumValues(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

function sumCents(items, getAmount) {
  return sumValues(items, (item) => toCents(getAmount(item) ?? 0));
}

/** The metric of each report from sessions and card changes, which the summaries and the ledger play no part in. */
async function recomputeMetrics(chain, { storeIds, period }) {
  const { startDate, endDate } = resolvePeriod(period, TEST_DATE);
  const isInScope = ({ storeId, businessDate }) =>
    storeIds.includes(storeId) && businessDate >= startDate && businessDate <= endDate;
  const sessions = (await chain.documents.list({ path: 'sessions' })).filter(isInScope);
  const cardChanges = (await chain.documents.list({ path: 'cardChanges' })).filter(isInScope);
  const receipts = sessions.filter(({ status }) => status === 'settled').map(({ receipt }) => receipt);
  const coachLines = receipts.flatMap(({ lines }) => lines).filter(({ kind }) => kind === 'coach');
  const exchanges = cardChanges.filter(({ type }) => type === 'cash_exchange');
  return {
    revenueCents: sumCents(receipts, ({ amountDue }) => amountDue),
    giftRevenueCents:
      sumCents(receipts, ({ giftAmount }) => giftAmount) +
      sumCents(receipts, ({ memberSettlement }) => memberSettlement?.bonusSpent),
    memberRevenueCents: sumCents(receipts, ({ memberSettlement }) => memberSettlement?.spendAmount),
    balanceChangeCents: sumCents(cardChanges, ({ amount }) => amount),
    exchangeCents: sumCents(exchanges, ({ bonusAmount }) => bonusAmount) - sumCents(exchanges, ({ amount }) => amount),
    coachRevenueCents: sumCents(coachLines, ({ netAmount }) => netAmount),
    transactionCount: receipts.length,
  };
}

function loadAllReports(chain, scope) {
  return Promise.all(
    REPORT_TYPES.map(async (type) => ({
      type,
      report: await queryReport(chain, 'getReport', { ...scope, type }),
      rows: await listAllRows(chain, { ...scope, type }),
    })),
  );
}

for (const seed of SEEDS) {
  describe(`on the random history of seed ${seed}`, () => {
    let chain;
    const cases = [];

    before(async () => {
      chain = await createRandomHistory(seed);
      for (const period of PERIODS) {
        for (const storeIds of [chain.storeIds, [chain.storeId]]) {
          const scope = { storeIds, period };
          cases.push({
            scope,
            dashboard: await loadDashboard(chain, scope),
            reports: await loadAllReports(chain, scope),
          });
        }
      }
    });

    test('every report has rows, and the bills include reversals', () => {
      const [{ reports, dashboard }] = cases;
      assert.deepEqual(
        reports.filter(({ rows }) => rows.length === 0),
        [],
      );
      assert.ok(dashboard.figures.reversalCents > 0);
    });

    test("the dashboard's figures equal a recomputation from the raw records", async () => {
      for (const { scope, dashboard } of cases) {
        const expectedMetrics = await recomputeMetrics(chain, scope);
        assert.deepEqual(dashboard.figures, { ...dashboard.figures, ...expectedMetrics });
      }
    });

    test("every grouping of every report sums to the dashboard's figure", () => {
      for (const { dashboard, reports } of cases) {
        for (const { type, report } of reports) {
          const { metric, groupings } = REPORTS[type];
          const sums = groupings.map((grouping) => sumValues(report.groups[grouping], (group) => group[metric]));
          assert.deepEqual(
            sums,
            groupings.map(() => dashboard.figures[metric]),
            `${type} by ${groupings}`,
          );
        }
      }
    });

    test("the rows of every report sum to the dashboard's figure", () => {
      for (const { dashboard, reports } of cases) {
        for (const { type, rows } of reports) {
          assert.equal(
            sumCents(rows, ({ amount }) => amount),
            dashboard.figures[REPORTS[type].metric],
            type,
          );
        }
      }
    });

    test("the closing balance of the chain equals the members' balances", async () => {
      const members = await chain.documents.list({ path: 'members' });
      const scope = { type: 'balances', storeIds: chain.storeIds, period: { preset: 'month' } };
      const { figures } = await queryReport(chain, 'getReport', scope);
      assert.equal(
        figures.closingCents,
        sumCents(members, ({ balance }) => balance),
      );
      assert.equal(figures.differenceCents, 0);
    });

    test('a range across the archive cutoff gives the same figures and rows after archiving', async () => {
      const { movedCount } = await archiveChain(chain.services, chain.chainId);
      assert.ok(movedCount > 0);
      for (const { scope, reports } of cases.slice(0, 4)) assert.deepEqual(await loadAllReports(chain, scope), reports);
    });
  });
}
