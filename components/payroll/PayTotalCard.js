import { negateAmount } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../lib/design/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

/** The total of one payroll line or of a whole period, above its three components. */
export function PayTotalCard({ title, amounts, finalisedAt }) {
  const { t, formatMoney, formatInstantDate } = useFormat();
  return (
    <Card isSubtle style={{ padding: spacing.md }}>
      <Row justify="space-between" wrap>
        <Text variant="label" color="muted">
          {title}
        </Text>
        {finalisedAt ? (
          <Badge tone="accent" icon="lock" label={t('payroll.finalisedOn', { date: formatInstantDate(finalisedAt) })} />
        ) : (
          <Badge tone="info" label={t('payroll.notFinal')} />
        )}
      </Row>
      <Text variant="figure" fit>
        {formatMoney(amounts.total)}
      </Text>
      <Divider />
      <ValueRow label={t('payroll.base')} value={formatMoney(amounts.base)} />
      <ValueRow label={t('payroll.commission')} value={formatMoney(amounts.commission)} />
      <ValueRow label={t('payroll.deductions')} value={formatMoney(negateAmount(amounts.deductions))} />
    </Card>
  );
}
