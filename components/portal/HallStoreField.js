import { useTranslation } from 'react-i18next';
import { useMembership } from '../../providers/MembershipContext';
import { SelectField } from '../form/SelectField';

/** The form's `storeId`, shown only when the hall has more than one open store. */
export function HallStoreField({ label, onChange }) {
  const { t } = useTranslation();
  const { openStores } = useMembership();
  if (openStores.length < 2) return null;
  const options = openStores.map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField name="storeId" label={label ?? t('common.store')} options={options} onChange={onChange} />;
}
