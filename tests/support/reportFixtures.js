import { buildDashboard } from '../../domain/reports/dashboard.js';
import { planDashboard } from '../../domain/reports/dashboardPlan.js';
import { settleInCash } from './checkoutFixtures.js';
import { addGoods, openRetailSession } from './sessionFixtures.js';

/** Sells new goods at `price` for cash. Resolves to the result of `settleSession`. */
export async function sellGoods(chain, price, { actor = chain.cashier, storeId = chain.storeId } = {}) {
  const sessionId = await openRetailSession(chain, { actor, storeId });
  await addGoods(chain, sessionId, { actor, storeId, name: `Goods ${sessionId}`, price });
  return settleInCash(chain, sessionId, { actor });
}

/** Runs a report query as the owner: today's revenue at the first store, unless `input` says otherwise. */
export function queryReport(chain, queryName, { actor = chain.owner, ...input } = {}) {
  return actor.query(queryName, { type: 'revenue', storeIds: [chain.storeId], period: { preset: 'today' }, ...input });
}

export async function listAllRows(chain, input) {
  const rows = [];
  let cursor = null;
  do {
    const page = await queryReport(chain, 'listReportRows', { ...input, cursor });
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

/** What the Dashboard shows, from the same documents that it listens to. */
export async function loadDashboard(chain, { storeIds, period }) {
  const stores = await Promise.all(storeIds.map((storeId) => chain.documents.get(`stores/${storeId}`)));
  const plan = planDashboard({ stores, period, now: chain.clock.getTime() });
  return buildDashboard(plan, await Promise.all(plan.paths.map((path) => chain.documents.get(path))));
}
