import { useLayout } from '../../hooks/useLayout';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Row } from '../ui/Row';

/** The chips scroll on a phone and wrap on a wide screen, where a mouse cannot scroll sideways. */
export function GoodsGroupChips({ options, value, onChange }) {
  if (!useLayout().isTablet) return <ChipRow options={options} value={value} onChange={onChange} />;
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
