import { useTranslation } from 'react-i18next';
import { useMembership } from '../../providers/MembershipContext';
import { ChoiceField } from '../form/ChoiceField';

/** Shown only when the hall has more than one open store. */
export function StoreField({ label }) {
  const { t } = useTranslation();
  const { openStores } = useMembership();
  if (openStores.length < 2) return null;
  const options = openStores.map(({ id, name }) => ({ value: id, label: name }));
  return <ChoiceField name="storeId" label={label ?? t('common.store')} options={options} />;
}
