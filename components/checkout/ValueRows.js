import { ValueRow } from '../ui/ValueRow';

/** The `{ label, value }` rows of `lib/checkout/describeBill`. */
export function ValueRows({ rows }) {
  return rows.map(({ label, value }, index) => <ValueRow key={index} label={label} value={value} />);
}
