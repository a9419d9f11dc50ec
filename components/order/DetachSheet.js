import { useTranslation } from 'react-i18next';
import { detachFormSchema } from '../../domain/sessions/sessionSchemas.js';
import { useSessionCommands } from '../../hooks/sessions/useSessionCommands';
import { useFeedback } from '../../hooks/useFeedback';
import { useForm } from '../../hooks/useForm';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

export function DetachSheet({ session, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const commands = useSessionCommands();
  const label = session.tableLabel;
  const form = useForm({
    schema: detachFormSchema,
    initialValues: { note: '' },
    async onSubmit({ note }) {
      await commands.detachSessionFromTable(session, note);
      showSuccess(t('order.detached', { label }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('order.options.detach')}
      subtitle={t('order.detachHint', { label })}
      submitLabel={t('order.detachSubmit', { label })}
      onClose={onClose}
    >
      <TextField name="note" label={t('common.note')} hint={t('order.detachNoteHint')} maxLength={200} submitsForm />
    </FormSheet>
  );
}
