import { useTranslation } from 'react-i18next';
import { useStaff } from '../../providers/StaffContext';
import { SelectField } from '../form/SelectField';

/** The form's `storeId`. A user with one store has nothing to choose. */
export function VoucherStoreField() {
  const { t } = useTranslation();
  const { stores } = useStaff();
  if (stores.length === 1) return null;
  return (
    <SelectField
      name="storeId"
      label={t('common.store')}
      options={stores.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
