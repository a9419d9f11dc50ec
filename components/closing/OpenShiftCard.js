import { sumCashMovements } from '../../domain/closing/cashShift.js';
import { negateAmount } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../lib/design/tokens';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

export function OpenShiftCard({ shift, onMoveCash }) {
  const { t, formatMoney, formatDateTime } = useFormat();
  return (
    <Card gap="sm" style={{ padding: spacing.md }}>
      <Column gap="xxs" align="flex-start">
        <Badge tone="accent" icon="unlock" label={t('closing.shiftOpen')} />
        <Text variant="title">{shift.openedByName}</Text>
        <Text variant="meta" color="muted">
          {t('closing.openSince', { time: formatDateTime(shift.openedAt) })}
        </Text>
      </Column>
      <Divider />
      <Column gap="xs">
        <ValueRow label={t('closing.openingFloat')} value={formatMoney(shift.openingFloat)} />
        <ValueRow label={t('closing.paidIn')} value={formatMoney(sumCashMovements(shift.movements, 'pay_in'))} />
        <ValueRow
          label={t('closing.paidOut')}
          value={formatMoney(negateAmount(sumCashMovements(shift.movements, 'pay_out')))}
        />
        <ValueRow label={t('closing.cashTaken')} value={t('closing.shownAfterCount')} color="muted" />
      </Column>
      <Row align="stretch">
        <Button
          flex={1}
          variant="secondary"
          icon="arrow-down-left"
          label={t('closing.movements.pay_in.action')}
          onPress={() => onMoveCash('pay_in')}
        />
        <Button
          flex={1}
          variant="secondary"
          icon="arrow-up-right"
          label={t('closing.movements.pay_out.action')}
          onPress={() => onMoveCash('pay_out')}
        />
      </Row>
    </Card>
  );
}
