import { createRateWindowSchema } from '../../domain/tables/schemas.js';
import { WEEKDAYS } from '../../domain/time.js';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceField';
import { FormSheet } from '../form/FormSheet';
import { TimeField } from '../form/TimeField';
import { Grid } from '../ui/Grid';

const NEW_WINDOW = { weekdays: [5, 6], startTime: '19:00', endTime: '02:00', rate: '' };

export function RateWindowSheet({ rateWindow, otherWindows, onSave, onRemove, onClose }) {
  const { t, formatWeekday } = useFormat();
  const form = useForm({
    schema: createRateWindowSchema(otherWindows),
    initialValues: rateWindow ?? NEW_WINDOW,
    onSubmit: onSave,
  });
  const removeAction = rateWindow && { label: t('common.remove'), onPress: onRemove };
  return (
    <FormSheet
      form={form}
      title={t('tableSetup.window')}
      submitLabel={t('common.done')}
      secondaryAction={removeAction}
      onClose={onClose}
    >
      <ChoiceField
        name="weekdays"
        label={t('tableSetup.days')}
        hint={t('tableSetup.daysHint')}
        options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
      />
      <Grid gap="sm">
        <TimeField name="startTime" label={t('common.from')} />
        <TimeField name="endTime" label={t('common.until')} />
      </Grid>
      <AmountField name="rate" label={t('tableSetup.hourlyRate')} />
    </FormSheet>
  );
}
