import { useTranslation } from 'react-i18next';
import { MAX_REFERENCE_LENGTH } from '../../domain/checkout/schemas.js';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';

export function PaymentReferenceField(inputProps) {
  const { t } = useTranslation();
  const label = t('checkout.settle.reference');
  return (
    <Field label={label}>
      <Input label={label} maxLength={MAX_REFERENCE_LENGTH} autoCapitalize="none" autoCorrect={false} {...inputProps} />
    </Field>
  );
}
