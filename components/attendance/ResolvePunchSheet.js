import { router } from 'expo-router';
import { useState } from 'react';
import { completeShiftSchema, dismissPunchSchema } from '../../domain/attendance/schemas.js';
import { getPairingDate } from '../../domain/attendance/shifts.js';
import { usePairingRequest } from '../../hooks/attendance/usePairingRequest';
import { useChainStore } from '../../hooks/useChainStore';
import { useFormat } from '../../hooks/useFormat';
import { useSaveForm } from '../../hooks/useSaveForm';
import { formatShiftTimes } from '../../lib/attendance/formatAttendance';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { Banner } from '../ui/Banner';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { MissingPunchField } from './MissingPunchField';

const SCHEMAS_BY_COMMAND = { completeShift: completeShiftSchema, dismissPunch: dismissPunchSchema };

/** Lets payroll add the punch that `shift` lacks, or dismiss the one that it has. */
export function ResolvePunchSheet({ shift, onClose }) {
  const format = useFormat();
  const { t, formatDate } = format;
  const { timezone } = useChainStore(shift.storeId);
  const punch = shift.clockIn ?? shift.clockOut;
  const request = usePairingRequest({ userId: shift.userId, storeId: shift.storeId, punch });
  const [commandName, setCommandName] = useState('completeShift');
  const isDismissing = commandName === 'dismissPunch';
  const form = useSaveForm({
    commandName,
    schema: SCHEMAS_BY_COMMAND[commandName],
    initialValues: { time: '', reason: '' },
    toInput: (values) => ({
      ...values,
      punchId: punch.id,
      date: getPairingDate({ punch, time: values.time, timezone }),
    }),
    onClose,
  });

  function openRequest() {
    onClose();
    router.push(`/approvals/${request.id}`);
  }

  const options = [
    { value: 'completeShift', label: t(`attendance.addPunch.${shift.clockIn ? 'out' : 'in'}`) },
    { value: 'dismissPunch', label: t('attendance.dismissPunch') },
  ];
  return (
    <FormSheet
      form={form}
      title={shift.userName}
      subtitle={joinDetails([formatDate(shift.date, 'medium'), formatShiftTimes(format, shift, timezone)])}
      isDestructive={isDismissing}
      onClose={onClose}
    >
      {request && (
        <Banner
          icon="send"
          message={t('attendance.correctionWaiting', { name: shift.userName })}
          onPress={openRequest}
        />
      )}
      <SegmentedControl options={options} value={commandName} onChange={setCommandName} />
      {isDismissing ? (
        <Text color="muted">{t('attendance.dismissPunchHint')}</Text>
      ) : (
        <MissingPunchField punch={punch} timezone={timezone} />
      )}
      <TextField name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}
