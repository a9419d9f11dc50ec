import { useFormat } from '../../hooks/useFormat';
import { listReductionRows } from '../../lib/checkout/describeBill';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';

export function AmountDue({ session, totals }) {
  const format = useFormat();
  const { t, formatMoney } = format;
  const amountText = formatMoney(totals.amountDue);
  return (
    <Column gap="none" align="center" accessible aria-label={`${t('checkout.amountDue')} ${amountText}`}>
      <Text variant="meta" color="muted">
        {t('checkout.amountDue')}
      </Text>
      <Text variant="figure" fit>
        {amountText}
      </Text>
      {listReductionRows(format, session, totals).map(({ label, value }) => (
        <Text key={label} variant="meta" color="accent" align="center">
          {label} {value}
        </Text>
      ))}
    </Column>
  );
}
