import { toCents } from '../../domain/money.js';
import { buildPriceHistory } from '../../domain/priceHistory.js';
import { queryStoreTables } from '../../domain/queries/core.js';
import { saveTableTypeSchema } from '../../domain/tables/schemas.js';

async function handleSaveTableType({ documents, services, now }, input) {
  const { storeId, name, tableTypeId = services.generateId() } = input;
  const rateWindows = input.rateWindows.map(({ rate, ...window }) => ({ ...window, rateCentsPerHour: toCents(rate) }));
  if (input.tableTypeId) {
    await documents.getRequired(`tableTypes/${tableTypeId}`, { storeId });
    const storeTables = await documents.list(queryStoreTables({ storeId }));
    for (const table of storeTables.filter((storeTable) => storeTable.tableTypeId === tableTypeId)) {
      const priceHistory = buildPriceHistory(table, { rateCentsPerHour: table.rateCentsPerHour, rateWindows }, now);
      documents.update(`tables/${table.id}`, { tableTypeName: name, rateWindows, priceHistory });
    }
  }
  documents.set(`tableTypes/${tableTypeId}`, { storeId, name, rateWindows });
  return { tableTypeId };
}

export const saveTableType = { access: 'store.manage', schema: saveTableTypeSchema, handler: handleSaveTableType };
