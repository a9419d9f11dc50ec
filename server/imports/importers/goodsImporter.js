import { buildOutcome, refuseEntry } from '../../../domain/imports/entries.js';
import { queryGoodsByNames } from '../../../domain/queries/imports.js';
import { queryCategories } from '../../../domain/queries/stock.js';
import { validateInput } from '../../../domain/schemas.js';
import { splitIntoChunks } from '../../../domain/splitIntoChunks.js';
import { saveGoodsSchema } from '../../../domain/stock/schemas.js';
import { getStockLevelPath } from '../../../domain/stock/stockLevels.js';
import { getSalesWarehouse, postStockMoves } from '../../stock/postStockMoves.js';
import { getBarcodePath, getGoodsCostPath, writeGoods } from '../../stock/writeGoods.js';

const MAX_IN_FILTER_VALUES = 30;

async function loadCategoryIdsByName(documents) {
  const categories = await documents.list(queryCategories());
  return new Map(categories.map(({ id, name }) => [name.toLowerCase(), id]));
}

/** For each row, the goods with its barcode, or else with its name, or null. */
async function findStoredGoods(documents, rows) {
  const barcodes = rows.map(({ barcode }) => barcode).filter(Boolean);
  const barcodeOwners = (await documents.getAll(barcodes.map(getBarcodePath))).filter(Boolean);
  const nameBatches = splitIntoChunks(
    rows.map(({ name }) => name),
    MAX_IN_FILTER_VALUES,
  );
  const goodsLists = await Promise.all([
    documents.getAll(barcodeOwners.map(({ goodsId }) => `goods/${goodsId}`)),
    ...nameBatches.map((names) => documents.list(queryGoodsByNames({ names }))),
  ]);
  const candidates = goodsLists.flat();
  return rows.map(
    ({ name, barcode }) =>
      candidates.find((goods) => barcode && goods.barcode === barcode) ??
      candidates.find((goods) => goods.name === name) ??
      null,
  );
}

async function loadStoredState({ documents, store }, goods) {
  if (!goods) return { previous: null, previousCost: null, hasStockLevel: false };
  const [costDocument, level] = await documents.getAll([
    getGoodsCostPath(goods.id),
    getStockLevelPath(store.salesWarehouseId, goods.id),
  ]);
  return { previous: goods, previousCost: costDocument?.cost ?? null, hasStockLevel: level !== null };
}

/** The quantity is opening stock: it applies only to goods that never moved at this store, so never twice. */
function planGoodsEntry(entry, { previous, previousCost, hasStockLevel }, categoryIdsByName) {
  const { category, qty, ...rowFields } = entry.fields;
  const storedFields = { ...previous, cost: previousCost };
  const filledFields = Object.fromEntries(Object.entries(rowFields).filter(([, value]) => value !== null));
  const { data: fields, issues } = validateInput(saveGoodsSchema, { ...storedFields, ...filledFields });
  if (issues.length > 0) return { outcome: refuseEntry(entry, issues[0]) };

  const openingQty = fields.tracksStock && !hasStockLevel ? (qty ?? 0) : 0;
  const hasChanges =
    openingQty > 0 ||
    (category !== null && categoryIdsByName.get(category.toLowerCase()) !== storedFields.categoryId) ||
    Object.keys(filledFields).some((field) => fields[field] !== storedFields[field]);
  if (!hasChanges) return { outcome: buildOutcome(entry, 'unchanged') };
  return {
    outcome: buildOutcome(entry, previous ? 'changed' : 'added', { amount: fields.price }),
    change: { previous, fields, category, openingQty },
  };
}

async function planEntries(context, entries) {
  const categoryIdsByName = await loadCategoryIdsByName(context.documents);
  const storedGoods = await findStoredGoods(
    context.documents,
    entries.map(({ fields }) => fields),
  );
  const storedStates = await Promise.all(storedGoods.map((goods) => loadStoredState(context, goods)));
  return entries.map((entry, index) => {
    // One row may name goods whose barcode another row gives.
    const firstIndex = storedGoods[index]
      ? storedGoods.findIndex((goods) => goods?.id === storedGoods[index].id)
      : index;
    if (firstIndex === index) return planGoodsEntry(entry, storedStates[index], categoryIdsByName);
    const values = { rowNumber: entries[firstIndex].rowNumber };
    return { outcome: refuseEntry(entry, { reason: 'ROW_REPEATS', field: 'name', values }) };
  });
}

function findOrCreateCategory({ documents, services }, categoryIdsByName, name) {
  const key = name.toLowerCase();
  if (!categoryIdsByName.has(key)) {
    categoryIdsByName.set(key, services.generateId());
    documents.create(`categories/${categoryIdsByName.get(key)}`, { name, active: true });
  }
  return categoryIdsByName.get(key);
}

async function applyChanges(context, changes, { fileName }) {
  const categoryIdsByName = await loadCategoryIdsByName(context.documents);
  const moves = changes.map(({ previous, fields, category, openingQty }) => {
    const goodsId = previous?.id ?? context.services.generateId();
    const categoryId = category ? findOrCreateCategory(context, categoryIdsByName, category) : fields.categoryId;
    writeGoods(context, { goodsId, previous, fields: { ...fields, categoryId } });
    const to = getSalesWarehouse(context.store);
    return { kind: 'adjust', goodsId, name: fields.name, qty: openingQty, to, note: fileName };
  });
  postStockMoves(
    context,
    moves.filter(({ qty }) => qty > 0),
  );
}

export const goodsImporter = { planEntries, applyChanges };
