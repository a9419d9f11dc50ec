import { getLeaveStartBounds } from '../../domain/attendance/requestRules.js';
import { requestLeaveSchema } from '../../domain/attendance/schemas.js';
import { addDays } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useSaveForm } from '../../hooks/useSaveForm';
import { formatLeaveKind, formatLeaveLength } from '../../lib/attendance/formatAttendance';
import { useStaff } from '../../providers/StaffContext';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

export function LeaveSheet({ onClose }) {
  const format = useFormat();
  const { t } = format;
  const { store } = useStaff();
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const form = useSaveForm({
    commandName: 'requestLeave',
    schema: requestLeaveSchema,
    initialValues: { startDate: tomorrow, endDate: '', isPaid: true, reason: '' },
    toInput: (values) => ({ ...values, storeId: store.id, endDate: values.endDate || values.startDate }),
    successMessage: t('attendance.requestSent'),
    onClose,
  });
  const { startDate, isPaid } = form.values;
  const endDate = form.values.endDate || startDate;
  return (
    <FormSheet
      form={form}
      title={t('attendance.requestLeave')}
      subtitle={endDate >= startDate ? formatLeaveLength(format, { startDate, endDate }) : null}
      submitLabel={t('attendance.sendRequest')}
      onClose={onClose}
    >
      <DateField name="startDate" label={t('attendance.firstDay')} {...getLeaveStartBounds(today)} />
      <DateField
        name="endDate"
        label={t('attendance.lastDay')}
        placeholder={t('attendance.sameDay')}
        minDate={startDate}
      />
      <ChoiceField
        name="isPaid"
        label={t('attendance.leaveKind')}
        hint={t(isPaid ? 'attendance.paidLeaveHint' : 'attendance.unpaidLeaveHint')}
        options={[true, false].map((value) => ({ value, label: formatLeaveKind(format, { isPaid: value }) }))}
      />
      <TextField name="reason" label={t('common.reason')} placeholder={t('attendance.leaveReasonExample')} />
    </FormSheet>
  );
}
