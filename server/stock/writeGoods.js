import { DomainError } from '../../domain/errors.js';
import { buildPriceHistory } from '../../domain/priceHistory.js';
import { getPinyinInitials } from '../core/searchTerms.js';
import { clearOutdatedAlerts } from './lowStockAlerts.js';

/** Holds `{ goodsId }`, and makes a barcode unique in the chain. */
export function getBarcodePath(barcode) {
  return `goodsBarcodes/${barcode}`;
}

/** Holds `{ cost }`. It is apart from the goods document, which cashiers read. */
export function getGoodsCostPath(goodsId) {
  return `goodsCosts/${goodsId}`;
}

export async function assertBarcodeUnused({ documents }, { barcode, goodsId }) {
  const reservation = barcode && (await documents.get(getBarcodePath(barcode)));
  if (!reservation || reservation.goodsId === goodsId) return;
  const { name } = await documents.getRequired(`goods/${reservation.goodsId}`);
  throw new DomainError('BARCODE_TAKEN', `barcode ${barcode} belongs to goods ${reservation.goodsId}`, {
    field: 'barcode',
    name,
  });
}

/**
 * Writes goods with its barcode and price history, and reads nothing in the transaction. `fields` is the output of
 * `saveGoodsSchema`; an undefined `cost` keeps the stored one. `previous` is the stored document, or null for new
 * goods. The caller has checked the category and the barcode.
 */
export function writeGoods({ documents, now, afterCommit }, { goodsId, previous, fields }) {
  const { name, categoryId, price, memberPrice, warnLevel, barcode, cost, tracksStock, active } = fields;
  documents.set(`goods/${goodsId}`, {
    name,
    pinyinInitials: getPinyinInitials(name),
    categoryId,
    price,
    memberPrice,
    priceHistory: buildPriceHistory(previous, { price, memberPrice }, now),
    warnLevel,
    barcode,
    tracksStock,
    active,
  });
  if (cost !== undefined) documents.set(getGoodsCostPath(goodsId), { cost });
  if (previous?.tracksStock && (!tracksStock || warnLevel < previous.warnLevel)) {
    afterCommit((context) => clearOutdatedAlerts(context, { id: goodsId, tracksStock, warnLevel }));
  }
  if (previous?.barcode === barcode) return;
  if (previous?.barcode) documents.delete(getBarcodePath(previous.barcode));
  if (barcode) documents.create(getBarcodePath(barcode), { goodsId });
}
