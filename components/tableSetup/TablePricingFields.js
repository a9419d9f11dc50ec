import { useTranslation } from 'react-i18next';
import { useTableTypes } from '../../hooks/sessions/useTableTypes';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceField';

export function TablePricingFields() {
  const { t } = useTranslation();
  const tableTypes = useTableTypes().data ?? [];
  const typeOptions = [
    { value: null, label: t('tableSetup.noType') },
    ...tableTypes.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <AmountField name="rate" label={t('tableSetup.hourlyRate')} />
      {tableTypes.length > 0 && (
        <ChoiceField
          name="tableTypeId"
          label={t('tableSetup.type')}
          hint={t('tableSetup.typeHint')}
          options={typeOptions}
        />
      )}
    </>
  );
}
