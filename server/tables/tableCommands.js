import { DomainError } from '../../domain/errors.js';
import { toCents } from '../../domain/money.js';
import { getStoreBalancesPath } from '../../domain/paths.js';
import { queryStoreTables } from '../../domain/queries/core.js';
import { createTablesSchema, MAX_TABLES_PER_STORE, updateTableSchema } from '../../domain/tables/schemas.js';
import { listTableLabels } from '../../domain/tables/tableLabels.js';
import { buildPricingFields } from './pricingFields.js';

async function loadPricing({ documents }, { storeId, tableTypeId, rate }) {
  const tableType = tableTypeId && (await documents.getRequired(`tableTypes/${tableTypeId}`, { storeId }));
  return { rateCentsPerHour: toCents(rate), tableType };
}

function assertLabelsUnused(labels, otherTables, field) {
  const usedLabels = new Set(otherTables.map((table) => table.label.toUpperCase()));
  const label = labels.find((candidate) => usedLabels.has(candidate.toUpperCase()));
  if (label) throw new DomainError('TABLE_LABEL_TAKEN', `table label "${label}" is in use`, { field, label });
}

async function handleCreateTables(context, input) {
  const { documents, services } = context;
  const { storeId } = input;
  const labels = listTableLabels(input);
  const [existingTables, pricing] = await Promise.all([
    documents.list(queryStoreTables({ storeId })),
    loadPricing(context, input),
  ]);
  if (existingTables.length + labels.length > MAX_TABLES_PER_STORE) {
    throw new DomainError('TOO_MANY', `store ${storeId} would exceed ${MAX_TABLES_PER_STORE} tables`, {
      field: 'tableCount',
      limit: MAX_TABLES_PER_STORE,
    });
  }
  assertLabelsUnused(labels, existingTables, 'firstNumber');

  const tableIds = labels.map((label, index) => {
    const tableId = services.generateId();
    documents.create(`tables/${tableId}`, {
      storeId,
      label,
      position: existingTables.length + index,
      ...buildPricingFields(null, pricing, context.now),
      state: 'free',
      sessionId: null,
      freedAt: null,
      active: true,
    });
    return tableId;
  });
  documents.increment(getStoreBalancesPath(storeId), { tableCount: labels.length });
  return { tableIds };
}

async function handleUpdateTable(context, input) {
  const { documents } = context;
  const { storeId, tableId, label, active } = input;
  const table = await documents.getRequired(`tables/${tableId}`, { storeId });
  if (!active && table.sessionId) {
    throw new DomainError('TABLE_HAS_BILL', `table ${tableId} has unsettled session ${table.sessionId}`, {
      field: 'active',
    });
  }
  const storeTables = await documents.list(queryStoreTables({ storeId }));
  assertLabelsUnused(
    [label],
    storeTables.filter(({ id }) => id !== tableId),
    'label',
  );
  if (active !== table.active) documents.increment(getStoreBalancesPath(storeId), { tableCount: active ? 1 : -1 });
  const pricingFields = buildPricingFields(table, await loadPricing(context, input), context.now);
  documents.update(`tables/${tableId}`, { label, active, ...pricingFields });
}

export const createTables = { access: 'store.manage', schema: createTablesSchema, handler: handleCreateTables };
export const updateTable = { access: 'store.manage', schema: updateTableSchema, handler: handleUpdateTable };
