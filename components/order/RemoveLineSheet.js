import { removalFormSchema } from '../../domain/sessions/sessionSchemas.js';
import { useSessionCommands } from '../../hooks/sessions/useSessionCommands';
import { useFeedback } from '../../hooks/useFeedback';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { ReasonField } from '../checkout/ReasonField';
import { ChoiceField } from '../form/ChoiceField';
import { FormSheet } from '../form/FormSheet';

export function RemoveLineSheet({ session, line, onClose }) {
  const { t } = useFormat();
  const { showSuccess } = useFeedback();
  const commands = useSessionCommands();
  const form = useForm({
    schema: removalFormSchema,
    initialValues: { qty: 1, reason: '' },
    async onSubmit(removal) {
      await commands.removeGoodsLine(session, line, removal);
      showSuccess(t('order.removed', { name: line.name }));
      onClose();
    },
  });
  const qtyOptions = [
    { value: 1, label: t('order.removeOne') },
    { value: line.qty, label: t('order.removeAll', { qty: line.qty }) },
  ];
  return (
    <FormSheet
      form={form}
      title={t('order.removeTitle', { name: line.name })}
      subtitle={t('order.removeHint')}
      submitLabel={t('common.remove')}
      isDestructive
      onClose={onClose}
    >
      {line.qty > 1 && <ChoiceField name="qty" label={t('order.removeQty')} options={qtyOptions} />}
      <ReasonField suggestions={['mistake', 'returned', 'unavailable']} />
    </FormSheet>
  );
}
