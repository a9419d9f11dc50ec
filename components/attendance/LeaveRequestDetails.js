import { useFormat } from '../../hooks/useFormat';
import { formatLeaveKind, formatLeaveLength } from '../../lib/attendance/formatAttendance';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

export function LeaveRequestDetails({ request }) {
  const format = useFormat();
  const { t, formatDate } = format;
  const leave = request.payload;
  return (
    <Card>
      <ValueRow isTotal label={formatLeaveKind(format, leave)} value={formatLeaveLength(format, leave)} />
      <ValueRow label={t('attendance.firstDay')} value={formatDate(leave.startDate, 'full')} />
      <ValueRow label={t('attendance.lastDay')} value={formatDate(leave.endDate, 'full')} />
      <Divider />
      <Text>{leave.reason}</Text>
    </Card>
  );
}
