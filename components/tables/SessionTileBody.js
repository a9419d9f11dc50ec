import { getPlayedMs } from '../../domain/sessions/sessionClock.js';
import { MINUTE_MS } from '../../domain/time.js';
import { useSessionTotals } from '../../hooks/sessions/useSessionTotals';
import { useFormat } from '../../hooks/useFormat';
import { tileAmountType } from '../../lib/design/counter';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { formatHoursMinutes } from '../../lib/sessions/formatSession';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';

function RunningCharge({ session, color }) {
  const { formatMoney } = useFormat();
  return (
    <Text variant="amount" color={color} style={tileAmountType} fit>
      {formatMoney(useSessionTotals(session).amountDue)}
    </Text>
  );
}

export function SessionTileBody({ session, state, reservation, color }) {
  const { t, formatTime } = useFormat();

  function getDetail() {
    if (state === 'held') return t('tables.heldSince', { time: formatTime(session.heldAt) });
    if (state === 'paused') {
      const playedMs = getPlayedMs(session, session.pauses.at(-1).startedAt);
      return t('tables.played', { time: formatHoursMinutes(Math.ceil(playedMs / MINUTE_MS)) });
    }
    const coachNames = session.lines.filter((line) => line.kind === 'coach' && !line.endedAt).map(({ name }) => name);
    return joinDetails([session.member?.name, session.package?.name, ...coachNames]) || t('checkout.walkIn');
  }

  return (
    <Column gap="none">
      <RunningCharge session={session} color={color} />
      <Text variant="meta" color={color} numberOfLines={1}>
        {joinDetails([reservation && t('tables.bookedFor', { time: formatTime(reservation.startAt) }), getDetail()])}
      </Text>
    </Column>
  );
}
