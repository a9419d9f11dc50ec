import { useState } from 'react';
import { matchSlotSchema } from '../../domain/bookings/schemas.js';
import { addDays } from '../../domain/time.js';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import { useToday } from '../../hooks/useNow';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { TimeField } from '../form/TimeField';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const FIRST_SLOT = { time: '19:00', capacity: 16 };

function SlotSheet({ slot, onSave, onClose }) {
  const { t } = useFormat();
  const today = useToday();
  const form = useForm({ schema: matchSlotSchema, initialValues: slot, onSubmit: onSave });
  return (
    <FormSheet form={form} title={t('bookings.slot')} submitLabel={t('common.done')} onClose={onClose}>
      <DateField name="date" label={t('common.date')} minDate={today} />
      <TimeField name="time" label={t('bookings.time')} />
      <TextField name="capacity" label={t('bookings.capacity')} inputMode="numeric" />
    </FormSheet>
  );
}

/** The form's `slots`. A new one starts a day after the last, with its time and capacity. */
export function MatchSlotsField() {
  const { t, formatDate } = useFormat();
  const today = useToday();
  const { value: slots, error, setValue: setSlots } = useFormField('slots');
  const [editedIndex, setEditedIndex] = useState(null);
  const { date, time, capacity } = slots.at(-1) ?? { ...FIRST_SLOT, date: today };

  function handleSave(slot) {
    setSlots([...slots.slice(0, editedIndex), slot, ...slots.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }

  return (
    <>
      <Field label={t('bookings.slots')} hint={t('bookings.slotsHint')} error={error}>
        <RowGroup>
          {slots.map((slot, index) => (
            <SlotRow
              key={index}
              title={`${formatDate(slot.date, 'medium')} ${slot.time}`}
              subtitle={t('bookings.placeCount', { count: slot.capacity })}
              onEdit={() => setEditedIndex(index)}
              onRemove={() => setSlots(slots.filter((other) => other !== slot))}
            />
          ))}
        </RowGroup>
      </Field>
      <Button
        variant="secondary"
        icon="plus"
        label={t('bookings.addSlot')}
        onPress={() => setEditedIndex(slots.length)}
      />
      {editedIndex !== null && (
        <SlotSheet
          slot={slots[editedIndex] ?? { date: addDays(date, 1), time, capacity }}
          onSave={handleSave}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

function SlotRow({ title, subtitle, onEdit, onRemove }) {
  const { t } = useFormat();
  const buttons = (
    <>
      <IconButton icon="edit-2" isPlain color="muted" label={`${t('common.edit')}, ${title}`} onPress={onEdit} />
      <IconButton icon="trash-2" isPlain color="muted" label={`${t('common.remove')}, ${title}`} onPress={onRemove} />
    </>
  );
  return <ListRow title={title} subtitle={subtitle} trailing={buttons} />;
}
