import { getRateAt } from '../../domain/sessions/sessionClock.js';
import { useFormat } from '../../hooks/useFormat';
import { useStaff } from '../../providers/StaffContext';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ClockText } from './ClockText';

export function FreeTileBody({ table, reservation }) {
  const { t, formatRate, formatTime } = useFormat();
  const { timezone } = useStaff().store;
  const getDetail = (timestampMs) =>
    reservation
      ? t('tables.bookedFor', { time: formatTime(reservation.startAt) })
      : formatRate(getRateAt(table, { timestampMs, timezone }));
  return (
    <Column gap="xxs">
      <Row>
        <Icon name="play" size="small" color="accent" />
        <Text variant="strong" color="accent">
          {t('tables.open')}
        </Text>
      </Row>
      <ClockText variant="meta" color={reservation ? 'info' : 'muted'} numberOfLines={1} getText={getDetail} />
    </Column>
  );
}
