import { useFormat } from '../../hooks/useFormat';
import { listLineRows, listPaymentRows, listSubtotalRows } from '../../lib/checkout/describeBill';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';
import { ValueRows } from './ValueRows';

function BillLineRow({ label, value, details }) {
  return (
    <Column gap="none" accessible>
      <Row justify="space-between" align="flex-start" gap="sm">
        <Text variant="strong">{label}</Text>
        <Text variant="number" style={{ flexShrink: 0 }}>
          {value}
        </Text>
      </Row>
      {details.map((detail) => (
        <Text key={detail} variant="meta" color="muted">
          {detail}
        </Text>
      ))}
    </Column>
  );
}

/** The itemised bill. `totals` is the session's receipt, which adds its payments, or its calculated totals. */
export function BillCard({ session, totals }) {
  const format = useFormat();
  const paymentRows = totals.payments ? listPaymentRows(format, totals) : [];
  return (
    <Card>
      <Column>
        {listLineRows(format, session, totals).map((row, index) => (
          <BillLineRow key={index} {...row} />
        ))}
        {totals.lines.length > 0 && <Divider />}
      </Column>
      <ValueRows rows={listSubtotalRows(format, session, totals)} />
      <ValueRow isTotal label={format.t('common.total')} value={format.formatMoney(totals.amountDue)} />
      {paymentRows.length > 0 && <Divider />}
      <ValueRows rows={paymentRows} />
    </Card>
  );
}
