import { useTranslation } from 'react-i18next';
import { savePackageSchema } from '../../domain/vouchers/schemas.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { Grid } from '../ui/Grid';

export function PackageSheet({
  rule: { id: packageId, name = '', minutes = '120', price = '', active = true },
  onClose,
}) {
  const { t } = useTranslation();
  const form = useSaveForm({
    commandName: 'savePackage',
    schema: savePackageSchema,
    input: { packageId },
    initialValues: { name, minutes, price, active },
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={packageId ? name : t('vouchers.packages.add')}
      subtitle={t('vouchers.packages.extraMinutesHint')}
      onClose={onClose}
    >
      <TextField name="name" label={t('common.name')} />
      <Grid gap="sm">
        <TextField name="minutes" label={t('vouchers.packages.minutes')} inputMode="numeric" />
        <AmountField name="price" label={t('vouchers.packages.price')} />
      </Grid>
      {packageId && <SwitchField name="active" label={t('vouchers.onSale')} hint={t('vouchers.packages.onSaleHint')} />}
    </FormSheet>
  );
}
