import { Column } from '../ui/Column';
import { ProgressBar } from '../ui/ProgressBar';
import { ValueRow } from '../ui/ValueRow';

/** `bars` are `{ label, value, text }`, drawn against `total`, or without it the largest value. */
export function ComparisonBars({ bars, total }) {
  const maxValue = total ?? Math.max(...bars.map(({ value }) => value), 1);
  return bars.map(({ label, value, text = String(value) }, index) => (
    <Column key={index} gap="xxs">
      <ValueRow label={label} value={text} />
      <ProgressBar label={label} fraction={value / maxValue} />
    </Column>
  ));
}
