import { router } from 'expo-router';
import { useState } from 'react';
import { getMonth } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useStaff } from '../../providers/StaffContext';
import { EmptyState } from '../ui/EmptyState';
import { Grid } from '../ui/Grid';
import { ResourceView } from '../ui/ResourceView';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { SplitView } from '../ui/SplitView';
import { StatCard } from '../ui/StatCard';
import { Text } from '../ui/Text';
import { ShiftRow } from './ShiftRow';
import { StaffRecordsScreen } from './StaffRecordsScreen';
import { TeamMemberRow } from './TeamMemberRow';

function MemberSection({ title, members, onOpenRecords }) {
  if (members.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {members.map((member) => (
          <TeamMemberRow
            key={member.id}
            member={member}
            onPress={() => onOpenRecords({ userId: member.id, name: member.name })}
          />
        ))}
      </RowGroup>
    </>
  );
}

function TeamOverview({ members, missedShifts, onOpenRecords }) {
  const { t, formatCount } = useFormat();
  if (members.length === 0) {
    return <EmptyState icon="users" title={t('attendance.noTeam')} message={t('attendance.noTeamHint')} />;
  }
  const workingMembers = members.filter((member) => member.runningShift);
  const absentMembers = members.filter((member) => !member.runningShift);
  return (
    <>
      <Grid>
        <StatCard title={t('attendance.inNow')} value={`${workingMembers.length} / ${members.length}`} />
        <StatCard
          title={t('attendance.missedPunches')}
          value={formatCount(missedShifts.length)}
          color={missedShifts.length > 0 ? 'warning' : 'text'}
        />
      </Grid>
      <MemberSection title={t('attendance.onShift')} members={workingMembers} onOpenRecords={onOpenRecords} />
      {missedShifts.length > 0 && (
        <>
          <SectionHeader title={t('attendance.missedPunches')} />
          <RowGroup>
            {missedShifts.map((shift) => (
              <ShiftRow
                key={shift.id}
                shift={shift}
                showsName
                onPress={() =>
                  onOpenRecords({ userId: shift.userId, name: shift.userName, month: getMonth(shift.date) })
                }
              />
            ))}
          </RowGroup>
          <Text variant="meta" color="muted">
            {t('attendance.missedPunchesHint')}
          </Text>
        </>
      )}
      <MemberSection title={t('attendance.offShift')} members={absentMembers} onOpenRecords={onOpenRecords} />
    </>
  );
}

export function TeamAttendanceScreen() {
  const { t } = useFormat();
  const { store } = useStaff();
  const { isTablet } = useLayout();
  const team = useServerQuery('getTeamAttendance', { storeId: store.id });
  const [selection, setSelection] = useState(null);

  function handleOpenRecords(params) {
    if (isTablet) setSelection(params);
    else router.push({ pathname: '/team-attendance/[userId]', params });
  }

  const detail = isTablet && selection && (
    <StaffRecordsScreen key={`${selection.userId}${selection.month}`} {...selection} onBack={null} />
  );
  return (
    <SplitView detail={detail}>
      <Screen header={<ScreenHeader title={t('attendance.teamTitle')} subtitle={store.name} />} onRefresh={team.retry}>
        <ResourceView resource={team}>
          {(data) => <TeamOverview {...data} onOpenRecords={handleOpenRecords} />}
        </ResourceView>
      </Screen>
    </SplitView>
  );
}
