import { useShiftStatus } from '../../hooks/attendance/useShiftStatus';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { spacing } from '../../lib/design/tokens';
import { getResourceState } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { MissedClockOutBanner } from './MissedClockOutBanner';

function ShiftSummary({ status, latestPunch, minutes }) {
  const { t, formatMinutes, formatTime, formatDateTime } = useFormat();
  const today = useToday();
  const isRunning = status === 'running';
  const formatPunchTime = isRunning || latestPunch?.businessDate === today ? formatTime : formatDateTime;
  return (
    <Column gap="xxs" align="flex-start" fill>
      <Badge
        label={t(isRunning ? 'attendance.onShift' : 'attendance.offShift')}
        tone={isRunning ? 'accent' : 'neutral'}
        icon={isRunning ? 'clock' : 'moon'}
      />
      <Text variant={isRunning ? 'title' : 'section'} fit>
        {isRunning ? formatMinutes(minutes) : t('attendance.notClockedIn')}
      </Text>
      <Text variant="meta" color="muted">
        {latestPunch
          ? t(status === 'missing_out' ? 'attendance.lastClockIn' : `attendance.punchedAt.${latestPunch.type}`, {
              time: formatPunchTime(latestPunch.at),
            })
          : t('attendance.firstShiftHint')}
      </Text>
    </Column>
  );
}

function ClockButton({ type }) {
  const { t, formatTime } = useFormat();
  const { store } = useStaff();
  const { showSuccess } = useFeedback();
  const recordPunch = useCommand('recordPunch');

  async function handlePress() {
    const { at } = await recordPunch({ storeId: store.id, type });
    showSuccess(t(`attendance.punchedAt.${type}`, { time: formatTime(at) }));
  }

  return (
    <Button
      label={t(`attendance.clock.${type}`)}
      icon={`log-${type}`}
      variant={type === 'in' ? 'primary' : 'secondary'}
      onPress={handlePress}
    />
  );
}

/** The signed-in user's current shift, with the button that clocks in or out. */
export function ShiftCard() {
  const { t } = useFormat();
  const { store } = useStaff();
  const resource = useShiftStatus();
  const state = getResourceState(resource, useIsOnline());
  if (!store) return null;
  if (state === 'loading') return <Banner tone="neutral" icon="clock" message={t('attendance.loadingShift')} />;
  if (state !== 'ready') {
    return (
      <Banner
        tone="warning"
        message={t('attendance.shiftUnavailable')}
        actionLabel={t('common.retry')}
        onPress={resource.retry}
      />
    );
  }

  const { status, latestPunch } = resource.data;
  return (
    <Card gap="sm" style={{ padding: spacing.md }}>
      <Row gap="sm">
        <ShiftSummary {...resource.data} />
        <ClockButton type={status === 'running' ? 'out' : 'in'} />
      </Row>
      {status === 'missing_out' && <MissedClockOutBanner punch={latestPunch} />}
    </Card>
  );
}
