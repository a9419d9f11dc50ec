import { compareAmounts, sumAmounts } from '../../domain/money.js';
import { getTableState } from '../../domain/sessions/session.js';
import { getPackageMinutesLeft, getPlayedMs, getRateAt } from '../../domain/sessions/sessionClock.js';
import { useFormat } from '../../hooks/useFormat';
import { feeAmountType, getTableTextColor } from '../../lib/design/counter';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { formatTimer } from '../../lib/sessions/formatSession';
import { ClockText } from '../tables/ClockText';
import { TableFrame } from '../tables/TableFrame';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const FIXED_STYLE = { flexShrink: 0, maxWidth: '50%' };

export function TimerCard({ session, totals }) {
  const { t, formatMoney, formatRate, formatTime } = useFormat();
  const state = getTableState(session);
  const color = getTableTextColor(state);
  const { member, timezone } = session;
  const tableFee = sumAmounts(totals.lines.filter(({ kind }) => kind === 'table').map(({ amount }) => amount));
  const hasTierDiscount = member && compareAmounts(member.discountPct, 0) > 0;

  function getHeading(timestampMs) {
    const started = t('order.startedAt', { time: formatTime(session.startedAt) });
    if (state === 'in_use') return joinDetails([started, formatRate(getRateAt(session, { timestampMs, timezone }))]);
    const stoppedAt = session.heldAt ?? session.pauses.at(-1).startedAt;
    return joinDetails([started, t(`order.stoppedAt.${state}`, { time: formatTime(stoppedAt) })]);
  }

  function getFooting(now) {
    const minutesLeft = getPackageMinutesLeft(session, now);
    const billed = t('order.minutesBilled', { minutes: totals.tableLine.billedMinutes });
    if (minutesLeft === null) return billed;
    return minutesLeft > 0
      ? t('order.packageLeft', { minutes: minutesLeft })
      : joinDetails([billed, t('tables.timeUp')]);
  }

  return (
    <TableFrame state={state}>
      <Row justify="space-between" align="flex-start">
        <ClockText variant="meta" color={color} getText={getHeading} />
        <Text variant="meta" color={color} style={FIXED_STYLE}>
          {t('order.tableFee')}
        </Text>
      </Row>
      <Row justify="space-between" align="baseline">
        <ClockText variant="figure" color={color} fit getText={(now) => formatTimer(getPlayedMs(session, now))} />
        <Text variant="amount" color={color} fit style={[feeAmountType, FIXED_STYLE]}>
          {formatMoney(tableFee)}
        </Text>
      </Row>
      <Row justify="space-between" align="flex-start">
        <ClockText variant="meta" color={color} getText={getFooting} />
        {hasTierDiscount && (
          <Text variant="meta" color={color} align="right">
            {`${member.tierName} −${Number(member.discountPct)}%`}
          </Text>
        )}
      </Row>
    </TableFrame>
  );
}
