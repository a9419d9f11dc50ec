import { countCorrectedShiftMinutes } from '../../domain/attendance/shifts.js';
import { useChainStore } from '../../hooks/useChainStore';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

export function CorrectionRequestDetails({ request }) {
  const { t, formatTime, formatInstantDate, formatDateTime, formatMinutes } = useFormat();
  const { timezone } = useChainStore(request.storeId);
  const { type, at, reason, replacedPunch, dayPunches } = request.payload;
  const shiftMinutes = countCorrectedShiftMinutes(request.payload);
  return (
    <>
      <Card>
        <ValueRow isTotal label={t(`attendance.punchTypes.${type}`)} value={formatTime(at, timezone)} />
        <ValueRow label={t('common.date')} value={formatInstantDate(at, 'full', timezone)} />
        {replacedPunch && (
          <ValueRow label={t('attendance.insteadOf')} value={formatDateTime(replacedPunch.at, timezone)} />
        )}
        {shiftMinutes !== null && <ValueRow label={t('attendance.shiftLength')} value={formatMinutes(shiftMinutes)} />}
        <Divider />
        <Text>{reason}</Text>
      </Card>
      <Card isSubtle>
        <Text variant="label" color="muted">
          {t('attendance.dayPunches')}
        </Text>
        {dayPunches.length === 0 && <Text>{t('attendance.none')}</Text>}
        {dayPunches.map((punch) => (
          <ValueRow
            key={punch.id}
            label={t(`attendance.punchTypes.${punch.type}`)}
            value={formatDateTime(punch.at, timezone)}
          />
        ))}
      </Card>
    </>
  );
}
