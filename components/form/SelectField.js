import { useState } from 'react';
import { useFormField } from '../../hooks/useFormField';
import { OptionSheet } from '../ui/OptionSheet';
import { PickerButton } from './PickerButton';

/** One of `options`, picked in an OptionSheet. `onChange` runs after the value is set. */
export function SelectField({ name, label, options, emptyMessage, onChange, ...props }) {
  const { value, error, setValue } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);

  async function handleSelect(nextValue) {
    await setValue(nextValue);
    onChange?.(nextValue);
  }

  return (
    <>
      <PickerButton
        label={label}
        error={error}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          emptyMessage={emptyMessage}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
