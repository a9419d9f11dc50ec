import { sumCounters } from '../../domain/ledger/counters.js';
import { getStoreBalancesPath } from '../../domain/paths.js';
import { queryStores } from '../../domain/queries/core.js';
import { queryReceivableVouchers, queryVouchers } from '../../domain/queries/vouchers.js';
import { normalizeSearchTerm } from '../../domain/searchTerm.js';
import { addDays, countDays, getStoreDate } from '../../domain/time.js';
import { listVouchersSchema, storeScopeSchema } from '../../domain/vouchers/schemas.js';
import { OVERDUE_DAY_COUNT, VOUCHER_FILTERS } from '../../domain/vouchers/voucher.js';
import { createPermissionError } from '../core/authorize.js';
import { buildQuery } from '../core/chainDocuments.js';

function assertScope({ user }, storeId) {
  if (!storeId && !user.allStores) throw createPermissionError(`user ${user.id} must give a storeId`);
}

async function handleListVouchers(context, { filter, searchText, cursor, ...scope }) {
  assertScope(context, scope.storeId);
  const searchTerm = normalizeSearchTerm(searchText) || undefined;
  const spec = queryVouchers({ ...scope, ...VOUCHER_FILTERS[filter], searchTerm });
  const { items, nextCursor } = await context.documents.listPage(spec, { cursor });
  return { items: items.map(({ searchTerms, ...voucher }) => voucher), nextCursor };
}

async function loadReceivableAge({ documents, services, chainId }, { storeId, platform, today }) {
  const overdueSpec = queryReceivableVouchers({ storeId, platform, endDate: addDays(today, -OVERDUE_DAY_COUNT - 1) });
  const [[oldestVoucher], overdueSnapshot] = await Promise.all([
    documents.list({ ...queryReceivableVouchers({ storeId, platform }), limit: 1 }),
    buildQuery(services.firestore, chainId, overdueSpec).count().get(),
  ]);
  return {
    oldestAgeDays: oldestVoucher ? Math.max(0, countDays(oldestVoucher.businessDate, today) - 1) : 0,
    overdueCount: overdueSnapshot.data().count,
  };
}

/** Totals come from the stores' running balances, so the cost does not grow with the number of vouchers. */
async function handleGetReceivables(context, { storeId }) {
  assertScope(context, storeId);
  const { documents, store, now } = context;
  const stores = store ? [store] : await documents.list(queryStores());
  const balances = await documents.getAll(stores.map(({ id }) => getStoreBalancesPath(id)));
  const countersByPlatform = sumCounters(balances.map((storeBalances) => storeBalances?.byPlatform ?? {}));
  const platforms = await Promise.all(
    Object.entries(countersByPlatform).map(async ([platform, { receivableCents = 0, receivableCount = 0 }]) => ({
      platform,
      receivableCents,
      receivableCount,
      ...(await loadReceivableAge(context, { storeId, platform, today: getStoreDate(stores[0], now) })),
    })),
  );
  return { platforms: platforms.sort((left, right) => right.receivableCents - left.receivableCents) };
}

export const listVouchers = { access: 'voucher.manage', schema: listVouchersSchema, handler: handleListVouchers };
export const getReceivables = { access: 'voucher.manage', schema: storeScopeSchema, handler: handleGetReceivables };
