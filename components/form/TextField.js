import { useFormField } from '../../hooks/useFormField';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';

/** Other props go to the TextInput. With `submitsForm`, the return key submits. */
export function TextField({ name, label, hint, submitsForm = false, ...props }) {
  const { value, error, setValue, submitForm } = useFormField(name);
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        label={label}
        value={String(value ?? '')}
        isInvalid={Boolean(error)}
        onChangeText={setValue}
        {...(submitsForm && { enterKeyHint: 'go', onSubmitEditing: submitForm })}
        {...props}
      />
    </Field>
  );
}
