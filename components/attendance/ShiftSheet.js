import { CORRECTION_WINDOW_DAYS, isCorrectable } from '../../domain/attendance/requestRules.js';
import { estimateMissingPunch } from '../../domain/attendance/shifts.js';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useNow';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useStaff } from '../../providers/StaffContext';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function PunchRow({ type, shift, onCorrect }) {
  const { t, formatDateTime } = useFormat();
  const [punch, otherPunch] = type === 'in' ? [shift.clockIn, shift.clockOut] : [shift.clockOut, shift.clockIn];
  const { at } = punch ?? otherPunch;
  const canCorrect = useClockValue((now) => isCorrectable(at, now));
  const correction = {
    storeId: shift.storeId,
    type,
    at: punch ? at : estimateMissingPunch(otherPunch),
    replacesPunchId: punch?.id ?? null,
  };
  const details = [punch ? formatDateTime(at) : t('attendance.noPunch')];
  if (punch?.source === 'correction') details.push(t('attendance.corrected'));
  return (
    <ListRow
      icon={`log-${type}`}
      tone={punch ? 'accent' : 'warning'}
      title={t(`attendance.punchTypes.${type}`)}
      subtitle={joinDetails(details)}
      trailing={
        canCorrect && (
          <Chip label={t(punch ? 'attendance.fixTime' : 'attendance.addTime')} onPress={() => onCorrect(correction)} />
        )
      }
    />
  );
}

/** The two punches of the user's own shift. `onCorrect` receives the props of a CorrectionSheet. */
export function ShiftSheet({ shift, onCorrect, onClose }) {
  const { t, formatDate } = useFormat();
  const { chainStores } = useStaff();
  return (
    <Sheet
      title={formatDate(shift.date, 'full')}
      subtitle={chainStores.find((store) => store.id === shift.storeId).name}
      onClose={onClose}
    >
      <RowGroup>
        <PunchRow type="in" shift={shift} onCorrect={onCorrect} />
        <PunchRow type="out" shift={shift} onCorrect={onCorrect} />
      </RowGroup>
      <Text variant="meta" color="muted">
        {t('attendance.correctionWindowHint', { limit: CORRECTION_WINDOW_DAYS })}
      </Text>
    </Sheet>
  );
}
