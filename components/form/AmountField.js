import { useFormat } from '../../hooks/useFormat';
import { Text } from '../ui/Text';
import { TextField } from './TextField';

export function AmountField(props) {
  const { currencySymbol } = useFormat();
  const symbol = (
    <Text variant="input" color="muted" style={{ flexShrink: 0 }}>
      {currencySymbol}
    </Text>
  );
  return <TextField inputMode="decimal" placeholder="0.00" leading={symbol} {...props} />;
}
