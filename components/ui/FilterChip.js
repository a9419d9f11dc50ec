import { useState } from 'react';
import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

/** A chip that picks one of `options`, or with `anyLabel` no filter, whose value is null. */
export function FilterChip({ title, emptyLabel = title, anyLabel, icon, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon={icon}
        trailingIcon="chevron-down"
        label={options.find((option) => option.value === value)?.label ?? emptyLabel}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={anyLabel ? [{ value: null, label: anyLabel }, ...options] : options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
