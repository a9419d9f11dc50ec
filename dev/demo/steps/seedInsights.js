import { queryInsights } from '../../../domain/queries/insights.js';
import { DAY_MS } from '../../../domain/time.js';

const SHARES = [
  { name: 'Zhou Wei', percent: '45' },
  { name: 'He Ping', percent: '30' },
  { name: 'Staff pool', percent: '10' },
  { name: 'Reserve', percent: '15' },
];

/** Riverside's shares and tax settings were entered a month ago, so it has one applied split and one waiting. */
export async function seedInsights({ staff: { owner }, stores, clock, now, documents }) {
  const storeId = stores.riverside.id;
  clock.setTime(now - 31 * DAY_MS);
  await owner.execute('saveRevenueShares', { storeId, shares: SHARES });
  await owner.execute('saveTaxSettings', { storeId, ratePct: '3', threshold: '100000', thresholdRule: 'all' });
  for (const { id, evidence } of await documents.list(queryInsights({ storeId, kind: 'revenue_split' }))) {
    await owner.execute('applyInsight', { storeId, insightId: id, expectedAmount: evidence.netRevenue });
  }
  clock.setTime(now);
  await owner.execute('generateInsights', { storeId });
}
