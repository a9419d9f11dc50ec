import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useMembership } from '../../providers/MembershipContext';
import { ChoiceField } from '../form/ChoiceField';

/** The form's `tableTypeId`, shown only when the form's store has several types of table. */
export function TableTypeField() {
  const { t } = useTranslation();
  const { chainId } = useMembership();
  const { value: storeId } = useFormField('storeId');
  const tableTypes = useServerQuery('listReservableTableTypes', { chainId, storeId }).data?.tableTypes ?? [];
  if (tableTypes.length < 2) return null;
  const options = tableTypes.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <ChoiceField
      name="tableTypeId"
      label={t('portal.reserve.tableType')}
      options={[{ value: null, label: t('portal.reserve.anyType') }, ...options]}
    />
  );
}
