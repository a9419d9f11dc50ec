import { useState } from 'react';
import { completeShiftSchema, dismissPunchSchema } from '../../domain/attendance/schemas.js';
import { addDays } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useSaveForm } from '../../hooks/useSaveForm';
import { formatShiftTimes } from '../../lib/attendance/formatAttendance';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { PunchTimeFields } from './PunchTimeFields';

const SCHEMAS_BY_COMMAND = { completeShift: completeShiftSchema, dismissPunch: dismissPunchSchema };

/** Lets payroll add the punch that `shift` lacks, or dismiss the one that it has. */
export function ResolvePunchSheet({ shift, onClose }) {
  const format = useFormat();
  const { t, formatDate } = format;
  const [commandName, setCommandName] = useState('completeShift');
  const isDismissing = commandName === 'dismissPunch';
  const form = useSaveForm({
    commandName,
    schema: SCHEMAS_BY_COMMAND[commandName],
    input: { punchId: shift.id },
    initialValues: { date: shift.date, time: '', reason: '' },
    successMessage: t('common.saved'),
    onClose,
  });
  const options = [
    { value: 'completeShift', label: t(`attendance.addPunch.${shift.clockIn ? 'out' : 'in'}`) },
    { value: 'dismissPunch', label: t('attendance.dismissPunch') },
  ];
  return (
    <FormSheet
      form={form}
      title={shift.userName}
      subtitle={`${formatDate(shift.date, 'medium')} · ${formatShiftTimes(format, shift)}`}
      isDestructive={isDismissing}
      onClose={onClose}
    >
      <SegmentedControl options={options} value={commandName} onChange={setCommandName} />
      {isDismissing ? (
        <Text color="muted">{t('attendance.dismissPunchHint')}</Text>
      ) : (
        <PunchTimeFields minDate={addDays(shift.date, -1)} maxDate={addDays(shift.date, 2)} />
      )}
      <TextField name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}
