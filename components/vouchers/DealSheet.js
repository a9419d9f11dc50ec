import { queryPackages } from '../../domain/queries/vouchers.js';
import { PLATFORMS } from '../../domain/vouchers/platforms.js';
import { saveDealSchema } from '../../domain/vouchers/schemas.js';
import { useFormat } from '../../hooks/useFormat';
import { useCollection } from '../../hooks/useSubscription';
import { useSaveForm } from '../../hooks/useSaveForm';
import { FormSheet } from '../form/FormSheet';
import { SelectField } from '../form/SelectField';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { VoucherTermFields } from './VoucherTermFields';

const NEW_DEAL = { name: '', platform: PLATFORMS[0], faceValue: '', settleValue: '', packageId: null, active: true };

export function DealSheet({ rule: { id: dealId, ...deal }, onClose }) {
  const { t, formatMinutes } = useFormat();
  const packages = useCollection(queryPackages()).data ?? [];
  const form = useSaveForm({
    commandName: 'saveDeal',
    schema: saveDealSchema,
    input: { dealId },
    initialValues: { ...NEW_DEAL, ...deal },
    onClose,
  });
  const packageOptions = packages.map(({ id, name, minutes }) => ({
    value: id,
    label: name,
    detail: formatMinutes(minutes),
  }));
  return (
    <FormSheet
      form={form}
      title={deal.name ?? t('vouchers.deals.add')}
      subtitle={dealId && t('vouchers.deals.editHint')}
      onClose={onClose}
    >
      <TextField name="name" label={t('common.name')} hint={t('vouchers.deals.nameHint')} />
      <VoucherTermFields />
      <SelectField
        name="packageId"
        label={t('vouchers.deals.paysFor')}
        hint={t('vouchers.deals.paysForHint')}
        options={[{ value: null, label: t('vouchers.deals.anything') }, ...packageOptions]}
      />
      {dealId && <SwitchField name="active" label={t('vouchers.onSale')} hint={t('vouchers.deals.onSaleHint')} />}
    </FormSheet>
  );
}
