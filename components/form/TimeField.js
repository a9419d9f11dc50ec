import { useState } from 'react';
import { useFormField } from '../../hooks/useFormField';
import { PickerButton } from './PickerButton';
import { TimePicker } from './TimePicker';

const DEFAULT_TIME = '12:00';

/** An `HH:mm` value on the store's wall clock. */
export function TimeField({ name, label, ...props }) {
  const { value, error, setValue } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        icon="clock"
        error={error}
        valueText={value}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <TimePicker title={label} time={value || DEFAULT_TIME} onSelect={setValue} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
