import { useFormField } from '../../hooks/useFormField';
import { Field } from '../ui/Field';
import { SwitchRow } from '../ui/SwitchRow';

export function SwitchField({ name, ...props }) {
  const { value, error, setValue } = useFormField(name);
  return (
    <Field error={error}>
      <SwitchRow value={value} onChange={setValue} {...props} />
    </Field>
  );
}
