import { DomainError } from '../../domain/errors.js';
import { toCents } from '../../domain/money.js';
import { queryStoreTables } from '../../domain/queries/core.js';
import { saveTableTypeSchema } from '../../domain/tables/schemas.js';
import { buildPricingFields } from './pricingFields.js';

/** Gives `tableType` to exactly the tables `tableIds`, by default those that have it. */
async function assignTables({ documents, now }, tableType, tableIds) {
  const tables = await documents.list(queryStoreTables({ storeId: tableType.storeId }));
  const unknownId = tableIds?.find((tableId) => !tables.some(({ id }) => id === tableId));
  if (unknownId) throw new DomainError('NOT_FOUND', `table ${unknownId} does not exist (storeId=${tableType.storeId})`);

  for (const table of tables) {
    const hadType = table.tableTypeId === tableType.id;
    const hasType = tableIds ? tableIds.includes(table.id) : hadType;
    if (!hadType && !hasType) continue;
    const pricing = { rateCentsPerHour: table.rateCentsPerHour, tableType: hasType ? tableType : null };
    documents.update(`tables/${table.id}`, buildPricingFields(table, pricing, now));
  }
}

async function handleSaveTableType(context, input) {
  const { documents, services } = context;
  const { storeId, name, tableIds, tableTypeId = services.generateId() } = input;
  const rateWindows = input.rateWindows.map(({ rate, ...window }) => ({ ...window, rateCentsPerHour: toCents(rate) }));
  if (input.tableTypeId) await documents.getRequired(`tableTypes/${tableTypeId}`, { storeId });
  await assignTables(context, { id: tableTypeId, storeId, name, rateWindows }, tableIds);
  documents.set(`tableTypes/${tableTypeId}`, { storeId, name, rateWindows });
  return { tableTypeId };
}

export const saveTableType = { access: 'store.manage', schema: saveTableTypeSchema, handler: handleSaveTableType };
