import { useFormField } from '../../hooks/useFormField';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';

/** A few `options` as chips. When the field's value is an array, several can be chosen. */
export function ChoiceField({ name, label, hint, options }) {
  const { value, error, setValue } = useFormField(name);
  const isMultiple = Array.isArray(value);
  const selectedValues = isMultiple ? value : [value];

  function handlePress(pressedValue) {
    if (!isMultiple) setValue(pressedValue);
    else
      setValue(value.includes(pressedValue) ? value.filter((item) => item !== pressedValue) : [...value, pressedValue]);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => handlePress(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
