import { CORRECTION_WINDOW_DAYS, isCorrectable } from '../../domain/attendance/requestRules.js';
import { useChainStore } from '../../hooks/useChainStore';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useNow';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function PunchRow({ type, shift, timezone, onFixTime, onAddTime }) {
  const { t, formatDateTime } = useFormat();
  const [punch, otherPunch] = type === 'in' ? [shift.clockIn, shift.clockOut] : [shift.clockOut, shift.clockIn];
  const canCorrect = useClockValue((now) => isCorrectable((punch ?? otherPunch).at, now));
  const action = punch
    ? { label: t('attendance.fixTime'), onPress: () => onFixTime(punch) }
    : { label: t('attendance.addTime'), onPress: () => onAddTime(otherPunch) };
  return (
    <ListRow
      icon={`log-${type}`}
      tone={punch ? 'accent' : 'warning'}
      title={t(`attendance.punchTypes.${type}`)}
      subtitle={joinDetails([
        punch ? formatDateTime(punch.at, timezone) : t('attendance.noPunch'),
        punch?.source === 'correction' && t('attendance.corrected'),
      ])}
      trailing={canCorrect && <Chip {...action} />}
    />
  );
}

/** The two punches of the user's own shift. `onFixTime` receives the wrong punch, and `onAddTime` the unpaired one. */
export function ShiftSheet({ shift, onClose, ...handlers }) {
  const { t, formatDate } = useFormat();
  const { name, timezone } = useChainStore(shift.storeId);
  return (
    <Sheet title={formatDate(shift.date, 'full')} subtitle={name} onClose={onClose}>
      <RowGroup>
        <PunchRow type="in" shift={shift} timezone={timezone} {...handlers} />
        <PunchRow type="out" shift={shift} timezone={timezone} {...handlers} />
      </RowGroup>
      <Text variant="meta" color="muted">
        {t('attendance.correctionWindowHint', { limit: CORRECTION_WINDOW_DAYS })}
      </Text>
    </Sheet>
  );
}
