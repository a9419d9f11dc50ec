import { negateAmount } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { describeVariance, formatShiftHours } from '../../lib/closing/formatClosing';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { IconTile } from '../ui/IconTile';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';
import { CashMovementList } from './CashMovementList';

/** Expected against counted cash, as shown at the handover. */
export function CountedShiftSheet({ shift, onClose }) {
  const format = useFormat();
  const { t, formatMoney, formatDate } = format;
  const { label, tone } = describeVariance(format, shift.variance);
  return (
    <Sheet
      title={t('closing.shiftOf', { name: shift.openedByName })}
      subtitle={joinDetails([formatDate(shift.businessDate, 'medium'), formatShiftHours(format, shift)])}
      footer={<Button flex={1} label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Column gap="xxs" align="center">
        <IconTile isLarge icon={tone === 'accent' ? 'check' : 'alert-triangle'} tone={tone} />
        <Text variant="title" color={tone}>
          {label}
        </Text>
        <Text variant="meta" color="muted" align="center">
          {joinDetails([t('closing.countedBy', { name: shift.closedByName }), shift.note])}
        </Text>
      </Column>
      <Card>
        <ValueRow label={t('closing.openingFloat')} value={formatMoney(shift.openingFloat)} />
        <ValueRow label={t('closing.cashTaken')} value={formatMoney(shift.takenAmount)} />
        <ValueRow label={t('closing.paidIn')} value={formatMoney(shift.payInAmount)} />
        <ValueRow label={t('closing.paidOut')} value={formatMoney(negateAmount(shift.payOutAmount))} />
        <Divider />
        <ValueRow isTotal label={t('closing.expected')} value={formatMoney(shift.expectedAmount)} />
        <ValueRow isTotal label={t('closing.counted')} value={formatMoney(shift.countedAmount)} />
      </Card>
      <CashMovementList movements={shift.movements} />
    </Sheet>
  );
}
