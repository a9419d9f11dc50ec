import { useTranslation } from 'react-i18next';
import { DomainError } from '../../domain/errors.js';
import { findGoodsByBarcode } from '../../domain/stock/barcode.js';
import { useFeedback } from '../../hooks/useFeedback';
import { ScanButton } from '../ui/ScanButton';
import { SearchField } from '../ui/SearchField';

const SCANNED_DIGITS = /^\d{8,}$/;

function createNoMatchError(text) {
  return new DomainError('NO_GOODS_MATCH', `no goods match ${JSON.stringify(text)}`, { text });
}

/** The return key, which a USB scanner also sends, adds the goods with that barcode or else `bestMatch`. */
export function QuickAddField({ inputRef, goods, value, bestMatch, onChangeText, onAddGoods }) {
  const { t } = useTranslation();
  const { showError } = useFeedback();

  function addByBarcode(code) {
    const item = findGoodsByBarcode(goods, code);
    if (!item) throw createNoMatchError(code);
    onAddGoods(item);
  }

  function handleSubmit() {
    const text = value.trim();
    if (!text) return;
    onChangeText('');
    // An unknown barcode must never add goods with a similar one.
    const item = findGoodsByBarcode(goods, text) ?? (SCANNED_DIGITS.test(text) ? null : bestMatch);
    if (item) onAddGoods(item);
    else showError(createNoMatchError(text));
  }

  return (
    <SearchField
      ref={inputRef}
      label={t('order.searchGoods')}
      value={value}
      onChangeText={onChangeText}
      onSubmitEditing={handleSubmit}
      enterKeyHint="enter"
      blurOnSubmit={false}
      trailing={<ScanButton title={t('order.scan')} label={t('order.barcode')} onCode={addByBarcode} />}
    />
  );
}
