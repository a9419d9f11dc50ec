import { useTranslation } from 'react-i18next';
import { fromCents } from '../../domain/money.js';
import { queryStoreTables } from '../../domain/queries/core.js';
import { rateWindowSchema, saveTableTypeSchema } from '../../domain/tables/schemas.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useCollection, useDocument } from '../../hooks/useSubscription';
import { goBack } from '../../lib/navigation';
import { useStaff } from '../../providers/StaffContext';
import { ChoiceField } from '../form/ChoiceField';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { ResourceScreen } from '../ui/ResourceScreen';
import { RateWindowsField } from './RateWindowsField';

function TableTypeForm({ storeId, tableType, tables, addedWindows }) {
  const { t } = useTranslation();
  const savedWindows = (tableType?.rateWindows ?? []).map(({ rateCentsPerHour, ...window }) => ({
    ...window,
    rate: fromCents(rateCentsPerHour),
  }));
  // A new type starts with the tables that have none.
  const tableIds = tables.filter((table) => table.tableTypeId === (tableType?.id ?? null)).map(({ id }) => id);
  const form = useSaveForm({
    commandName: 'saveTableType',
    schema: saveTableTypeSchema,
    input: { storeId, tableTypeId: tableType?.id },
    initialValues: { name: tableType?.name ?? '', rateWindows: [...savedWindows, ...addedWindows], tableIds },
    onClose: goBack,
  });
  return (
    <FormScreen
      form={form}
      title={tableType?.name ?? t('tableSetup.add.types')}
      subtitle={t('tableSetup.openBillsKeepRates')}
    >
      <TextField name="name" label={t('common.name')} placeholder={t('tableSetup.typeExample')} />
      {tables.length > 0 && (
        <ChoiceField
          name="tableIds"
          label={t('tableSetup.tablesOfType')}
          hint={t('tableSetup.tablesOfTypeHint')}
          options={tables.map(({ id, label }) => ({ value: id, label }))}
        />
      )}
      <RateWindowsField />
    </FormScreen>
  );
}

/** `proposedWindow` holds route parameters from an insight: `weekdays` such as "1,2,3", `startTime`, `endTime`, `rate`. */
export function TableTypeScreen({ tableTypeId, proposedWindow }) {
  const { t } = useTranslation();
  const { store } = useStaff();
  const tableType = useDocument(tableTypeId ? `tableTypes/${tableTypeId}` : null);
  const storeId = tableTypeId ? tableType.data?.storeId : store.id;
  const tables = useCollection(storeId ? queryStoreTables({ storeId }) : null);
  const { data: addedWindow } = rateWindowSchema.safeParse({
    ...proposedWindow,
    weekdays: proposedWindow.weekdays?.split(',').map(Number),
  });
  // Until the type names its store, its own state is the screen's.
  const resource = storeId ? tables : tableType;
  return (
    <ResourceScreen title={t('tableSetup.type')} resource={resource}>
      {() => (
        <TableTypeForm
          storeId={storeId}
          tableType={tableType.data}
          tables={tables.data}
          addedWindows={addedWindow ? [addedWindow] : []}
        />
      )}
    </ResourceScreen>
  );
}
