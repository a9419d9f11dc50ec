import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import { Calendar } from '../ui/Calendar';
import { Sheet } from '../ui/Sheet';
import { PickerButton } from './PickerButton';

/** A `YYYY-MM-DD` value, picked on a calendar. */
export function DateField({ name, label, minDate, maxDate, ...props }) {
  const { formatDate } = useFormat();
  const { value, error, setValue } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);

  function handleDayPress({ dateString }) {
    setIsOpen(false);
    setValue(dateString);
  }

  return (
    <>
      <PickerButton
        label={label}
        icon="calendar"
        error={error}
        valueText={value ? formatDate(value, 'long') : undefined}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Calendar
            current={value || maxDate || minDate}
            minDate={minDate}
            maxDate={maxDate}
            markedDates={value ? { [value]: { selected: true } } : {}}
            onDayPress={handleDayPress}
          />
        </Sheet>
      )}
    </>
  );
}
