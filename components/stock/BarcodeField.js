import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { TextField } from '../form/TextField';
import { IconButton } from '../ui/IconButton';
import { ScanSheet } from '../ui/ScanSheet';

export function BarcodeField() {
  const { t } = useTranslation();
  const { setValue } = useFormField('barcode');
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <TextField
        name="barcode"
        label={t('stock.barcode')}
        placeholder={t('stock.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="maximize"
            isPlain
            color="muted"
            label={t('stock.scan')}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {isScanning && (
        <ScanSheet
          title={t('stock.scan')}
          label={t('stock.barcode')}
          onCode={setValue}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
