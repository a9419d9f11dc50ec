import { requestCorrectionSchema } from '../../domain/attendance/schemas.js';
import { getPairingDate } from '../../domain/attendance/shifts.js';
import { useChainStore } from '../../hooks/useChainStore';
import { useFormat } from '../../hooks/useFormat';
import { useSaveForm } from '../../hooks/useSaveForm';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { MissingPunchField } from './MissingPunchField';

/** Requests the punch that completes the user's own unpaired `punch`. */
export function MissingPunchSheet({ storeId, punch, onClose }) {
  const { t } = useFormat();
  const { timezone } = useChainStore(storeId);
  const type = punch.type === 'in' ? 'out' : 'in';
  const form = useSaveForm({
    commandName: 'requestCorrection',
    schema: requestCorrectionSchema,
    initialValues: { time: '', reason: '' },
    toInput: (values) => ({ ...values, storeId, type, date: getPairingDate({ punch, time: values.time, timezone }) }),
    successMessage: t('attendance.requestSent'),
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t(`attendance.addPunch.${type}`)}
      subtitle={t('attendance.needsApproval')}
      submitLabel={t('attendance.sendRequest')}
      onClose={onClose}
    >
      <MissingPunchField punch={punch} timezone={timezone} />
      <TextField name="reason" label={t('common.reason')} placeholder={t('attendance.correctionReasonExample')} />
    </FormSheet>
  );
}
