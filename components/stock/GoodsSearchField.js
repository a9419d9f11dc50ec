import { useTranslation } from 'react-i18next';
import { DomainError } from '../../domain/errors.js';
import { findGoodsByBarcode } from '../../domain/stock/barcode.js';
import { ScanButton } from '../ui/ScanButton';
import { SearchField } from '../ui/SearchField';

/** A search field with a scanner. `onScan` receives the item of `goods` whose barcode was read. */
export function GoodsSearchField({ goods, value, onChangeText, onScan }) {
  const { t } = useTranslation();

  function handleCode(code) {
    const scannedGoods = findGoodsByBarcode(goods, code);
    if (!scannedGoods) throw new DomainError('BARCODE_NOT_IN_STOCK', `no goods have barcode ${code}`);
    onScan(scannedGoods);
  }

  // A USB scanner types the code and presses Enter.
  function handleSubmit() {
    const scannedGoods = findGoodsByBarcode(goods, value);
    if (!scannedGoods) return;
    onChangeText('');
    onScan(scannedGoods);
  }

  return (
    <SearchField
      label={t('stock.search')}
      value={value}
      onChangeText={onChangeText}
      onSubmitEditing={handleSubmit}
      trailing={<ScanButton title={t('stock.scan')} label={t('stock.barcode')} onCode={handleCode} />}
    />
  );
}
