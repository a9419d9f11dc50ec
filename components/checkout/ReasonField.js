import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { TextField } from '../form/TextField';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';

/** The field `reason`, with common answers to tap. `suggestions` are keys of `checkout.reasons`. */
export function ReasonField({ suggestions, label }) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('reason');
  return (
    <Column gap="xxs">
      <TextField name="reason" label={label ?? t('common.reason')} maxLength={200} submitsForm />
      <Row wrap style={{ rowGap: 0 }}>
        {suggestions
          .map((key) => t(`checkout.reasons.${key}`))
          .map((text) => (
            <Chip key={text} label={text} isSelected={text === value} onPress={() => setValue(text)} />
          ))}
      </Row>
    </Column>
  );
}
