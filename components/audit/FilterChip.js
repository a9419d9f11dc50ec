import { useState } from 'react';
import { Chip } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';

/** A chip that picks one of `options`, or `anyLabel` for no filter, whose value is null. */
export function FilterChip({ title, anyLabel, icon, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon={icon}
        trailingIcon="chevron-down"
        label={options.find((option) => option.value === value)?.label ?? title}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: null, label: anyLabel }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
