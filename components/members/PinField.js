import { useTranslation } from 'react-i18next';
import { MAX_PIN_LENGTH } from '../../domain/members/schemas.js';
import { TextField } from '../form/TextField';

export function PinField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="pin"
      label={t('members.pin.label')}
      inputMode="numeric"
      autoComplete="off"
      secureTextEntry
      maxLength={MAX_PIN_LENGTH}
      submitsForm
      {...props}
    />
  );
}
