import { useTranslation } from 'react-i18next';
import { listPlatformOptions } from '../../lib/vouchers/voucherDisplay';
import { AmountField } from '../form/AmountField';
import { SelectField } from '../form/SelectField';
import { Grid } from '../ui/Grid';

/** The fields that a voucher and a deal share. */
export function VoucherTermFields() {
  const { t } = useTranslation();
  return (
    <>
      <SelectField name="platform" label={t('vouchers.platform')} options={listPlatformOptions(t)} />
      <Grid gap="sm">
        <AmountField name="faceValue" label={t('vouchers.faceValue')} hint={t('vouchers.faceValueHint')} />
        <AmountField name="settleValue" label={t('vouchers.settleValue')} hint={t('vouchers.settleValueHint')} />
      </Grid>
    </>
  );
}
