import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { TextField } from '../form/TextField';
import { ScanButton } from '../ui/ScanButton';

export function BarcodeField() {
  const { t } = useTranslation();
  const { setValue } = useFormField('barcode');
  return (
    <TextField
      name="barcode"
      label={t('stock.barcode')}
      placeholder={t('stock.optional')}
      autoCapitalize="characters"
      autoCorrect={false}
      trailing={<ScanButton title={t('stock.scan')} label={t('stock.barcode')} onCode={setValue} />}
    />
  );
}
