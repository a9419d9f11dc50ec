import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';

/** Edits a `{ name, active }` document with the command of `commandOptions`. `item` is undefined for a new one. */
export function NamedItemSheet({ item, title, placeholder, activeHint, onSaved, onClose, ...commandOptions }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const form = useCommandForm({
    ...commandOptions,
    initialValues: { name: item?.name ?? '', active: item?.active ?? true },
    onSuccess(result) {
      showSuccess(t('common.saved'));
      onSaved?.(result);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={item?.name ?? title} onClose={onClose}>
      <TextField name="name" label={t('common.name')} placeholder={placeholder} autoFocus={!item} submitsForm />
      {item && <SwitchField name="active" label={t('stock.inUse')} hint={activeHint} />}
    </FormSheet>
  );
}
