import { Row } from './Row';
import { Text } from './Text';

/** A label and its value on one line, as on a receipt. */
export function ValueRow({ label, value, color, isTotal = false }) {
  return (
    <Row justify="space-between" align="baseline" gap="sm">
      <Text variant={isTotal ? 'section' : 'body'} color={isTotal ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'amount' : 'number'}
        color={color}
        align="right"
        style={{ flexShrink: 0, maxWidth: '65%' }}
      >
        {value}
      </Text>
    </Row>
  );
}
