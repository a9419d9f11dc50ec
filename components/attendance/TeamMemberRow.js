import { countShiftMinutes } from '../../domain/attendance/shifts.js';
import { MINUTE_MS } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

function describeMember({ t, formatTime, formatDate, formatDateTime, formatMinutes }, member, now) {
  const { runningShift, leaveEndDate, lastShift, monthMinutes } = member;
  if (runningShift) {
    const { at } = runningShift.clockIn;
    return {
      tone: 'accent',
      subtitle: t('attendance.punchedAt.in', { time: formatTime(at) }),
      value: formatMinutes(countShiftMinutes(at, now)),
      valueColor: 'accent',
      valueDetail: t('attendance.thisShift'),
    };
  }
  const monthFigure = { value: formatMinutes(monthMinutes), valueDetail: t('attendance.thisMonth') };
  if (leaveEndDate) {
    return { ...monthFigure, tone: 'held', subtitle: t('attendance.onLeaveUntil', { date: formatDate(leaveEndDate) }) };
  }
  const subtitle = lastShift
    ? t('attendance.lastOut', { time: formatDateTime(lastShift.clockOut.at) })
    : t('attendance.noRecentShifts');
  return { ...monthFigure, tone: 'neutral', subtitle };
}

export function TeamMemberRow({ member, onPress }) {
  const { tone, ...rowProps } = describeMember(useFormat(), member, useNow(MINUTE_MS));
  return (
    <ListRow leading={<Avatar name={member.name} tone={tone} />} title={member.name} onPress={onPress} {...rowProps} />
  );
}
