import { useState } from 'react';
import { fromCents } from '../../domain/money.js';
import { rateWindowSchema, saveTableTypeSchema } from '../../domain/tables/schemas.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import { useDocument } from '../../hooks/useSubscription';
import { goBack } from '../../lib/navigation';
import { useStaff } from '../../providers/StaffContext';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { ResourceScreen } from '../ui/ResourceScreen';
import { RowGroup } from '../ui/RowGroup';
import { RateWindowSheet } from './RateWindowSheet';
import { getWindowTone, WeekPreview } from './WeekPreview';

function RateWindowsField() {
  const { t, formatMoney, formatWeekday } = useFormat();
  const { value: rateWindows, error, setValue } = useFormField('rateWindows');
  const [editedIndex, setEditedIndex] = useState(null);

  function replaceEditedWindow(...replacements) {
    setValue([...rateWindows.slice(0, editedIndex), ...replacements, ...rateWindows.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }

  return (
    <>
      <Field label={t('tableSetup.windows')} hint={t('tableSetup.windowsHint')} error={error}>
        <RowGroup>
          {rateWindows.map(({ weekdays, startTime, endTime, rate }, index) => (
            <ListRow
              key={index}
              icon="clock"
              tone={getWindowTone(index)}
              title={`${startTime}–${endTime}`}
              subtitle={[...weekdays]
                .sort()
                .map((weekday) => formatWeekday(weekday))
                .join(' ')}
              value={t('common.perHour', { amount: formatMoney(rate) })}
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </RowGroup>
      </Field>
      <Button
        variant="secondary"
        icon="plus"
        label={t('tableSetup.addWindow')}
        onPress={() => setEditedIndex(rateWindows.length)}
      />
      <WeekPreview rateWindows={rateWindows} />
      {editedIndex !== null && (
        <RateWindowSheet
          rateWindow={rateWindows[editedIndex]}
          onSave={replaceEditedWindow}
          onRemove={() => replaceEditedWindow()}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

function TableTypeForm({ tableType, addedWindows }) {
  const { t } = useFormat();
  const { store } = useStaff();
  const savedWindows = (tableType?.rateWindows ?? []).map(({ rateCentsPerHour, ...window }) => ({
    ...window,
    rate: fromCents(rateCentsPerHour),
  }));
  const form = useSaveForm({
    commandName: 'saveTableType',
    schema: saveTableTypeSchema,
    input: { storeId: tableType?.storeId ?? store.id, tableTypeId: tableType?.id },
    initialValues: { name: tableType?.name ?? '', rateWindows: [...savedWindows, ...addedWindows] },
    onClose: goBack,
  });
  return (
    <FormScreen
      form={form}
      title={tableType?.name ?? t('tableSetup.add.types')}
      subtitle={t('tableSetup.openBillsKeepRates')}
    >
      <TextField name="name" label={t('common.name')} placeholder={t('tableSetup.typeExample')} />
      <RateWindowsField />
    </FormScreen>
  );
}

/** `proposedWindow` holds route parameters from an insight: `weekdays` such as "1,2,3", `startTime`, `endTime`, `rate`. */
export function TableTypeScreen({ tableTypeId, proposedWindow }) {
  const { t } = useFormat();
  const resource = useDocument(tableTypeId ? `tableTypes/${tableTypeId}` : null);
  const { data: addedWindow } = rateWindowSchema.safeParse({
    ...proposedWindow,
    weekdays: proposedWindow.weekdays?.split(',').map(Number),
  });
  const addedWindows = addedWindow ? [addedWindow] : [];
  if (!tableTypeId) return <TableTypeForm addedWindows={addedWindows} />;
  return (
    <ResourceScreen title={t('tableSetup.type')} resource={resource}>
      {(tableType) => <TableTypeForm tableType={tableType} addedWindows={addedWindows} />}
    </ResourceScreen>
  );
}
