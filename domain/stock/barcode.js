/** The form in which barcodes are stored and compared. Leading zeros count. */
export function normalizeBarcode(text) {
  return text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
}

export function isBarcode(barcode) {
  return /^[A-Z0-9][A-Z0-9.+-]{2,47}$/.test(barcode);
}

export function findGoodsByBarcode(goods, scannedText) {
  const barcode = normalizeBarcode(scannedText);
  return goods.find((item) => item.barcode === barcode) ?? null;
}
