import { getPackageMinutesLeft, getPlayedMs, isPackageEnding } from '../../domain/sessions/sessionClock.js';
import { MINUTE_MS } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useNow';
import { formatHoursMinutes } from '../../lib/sessions/formatSession';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const ICON_BY_STATE = { paused: 'pause', held: 'bookmark' };
const STATUS_STYLE = { flexShrink: 1 };

function Status({ icon, text, color }) {
  return (
    <Row gap="xxs" style={STATUS_STYLE}>
      {icon && <Icon name={icon} size="small" color={color} />}
      <Text variant="meta" color={color} numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

function ElapsedStatus({ session, color }) {
  const minuteCount = useClockValue((now) => Math.ceil(getPlayedMs(session, now) / MINUTE_MS));
  return <Status icon="clock" text={formatHoursMinutes(minuteCount)} color={color} />;
}

function PackageStatus({ session, color }) {
  const { t } = useFormat();
  const minutesLeft = useClockValue((now) => getPackageMinutesLeft(session, now));
  if (!isPackageEnding(minutesLeft)) {
    return <Status icon="clock" text={t('tables.timeLeft', { time: formatHoursMinutes(minutesLeft) })} color={color} />;
  }
  const text = minutesLeft > 0 ? t('tables.minutesLeft', { minutes: minutesLeft }) : t('tables.timeUp');
  return <Status icon="bell" text={text} color={color} />;
}

/** A tile's top right corner: the time for a running table, and otherwise its state in words. */
export function TileStatus({ session, state, color }) {
  const { t } = useFormat();
  if (state === 'in_use') {
    const RunningStatus = session.package ? PackageStatus : ElapsedStatus;
    return <RunningStatus session={session} color={color} />;
  }
  return <Status icon={ICON_BY_STATE[state]} text={t(`tables.states.${state}`)} color={session ? color : 'muted'} />;
}
