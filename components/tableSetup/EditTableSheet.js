import { useTranslation } from 'react-i18next';
import { fromCents } from '../../domain/money.js';
import { updateTableSchema } from '../../domain/tables/schemas.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { TablePricingFields } from './TablePricingFields';

export function EditTableSheet({ table, onClose }) {
  const { t } = useTranslation();
  const form = useSaveForm({
    commandName: 'updateTable',
    schema: updateTableSchema,
    input: { storeId: table.storeId, tableId: table.id },
    initialValues: {
      label: table.label,
      rate: fromCents(table.rateCentsPerHour),
      tableTypeId: table.tableTypeId,
      active: table.active,
    },
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('checkout.tableBill', { label: table.label })}
      subtitle={t('tableSetup.openBillsKeepRates')}
      onClose={onClose}
    >
      <TextField name="label" label={t('common.name')} />
      <TablePricingFields />
      <SwitchField name="active" label={t('tableSetup.inService')} hint={t('tableSetup.inServiceHint')} />
    </FormSheet>
  );
}
