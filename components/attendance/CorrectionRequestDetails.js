import { useFormat } from '../../hooks/useFormat';
import { useStaff } from '../../providers/StaffContext';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

export function CorrectionRequestDetails({ request }) {
  const { t, formatTime, formatInstantDate, formatDateTime } = useFormat();
  const { timezone } = useStaff().chainStores.find((store) => store.id === request.storeId);
  const { type, at, reason, replacedPunch, dayPunches } = request.payload;
  const punchTexts = dayPunches.map(
    (punch) => `${t(`attendance.punchTypes.${punch.type}`)} ${formatTime(punch.at, timezone)}`,
  );
  return (
    <Card>
      <ValueRow isTotal label={t(`attendance.punchTypes.${type}`)} value={formatTime(at, timezone)} />
      <ValueRow label={t('common.date')} value={formatInstantDate(at, 'full', timezone)} />
      {replacedPunch && (
        <ValueRow label={t('attendance.insteadOf')} value={formatDateTime(replacedPunch.at, timezone)} />
      )}
      <ValueRow label={t('attendance.dayPunches')} value={punchTexts.join('\n') || t('attendance.none')} />
      <Divider />
      <Text>{reason}</Text>
    </Card>
  );
}
