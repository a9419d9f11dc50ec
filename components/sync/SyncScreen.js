import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { getBillTitle } from '../../lib/checkout/billLabels';
import { sizes } from '../../lib/design/tokens';
import { groupBySession } from '../../lib/sync/rejectedCommands';
import { useRuntime } from '../../providers/AccountProvider';
import { selectOfflineSince } from '../../state/connectionSlice';
import { selectInterruptedCommands, selectPendingCommands, selectRejectedCommands } from '../../state/queueSlice';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { InterruptedCommandCard } from './InterruptedCommandCard';
import { QueuedCommandRow } from './QueuedCommandRow';
import { RejectedBillCard } from './RejectedBillCard';

const MAX_LISTED_COMMANDS = 50;

export function SyncScreen() {
  const { t, formatTime } = useFormat();
  const { commandQueue } = useRuntime();
  const offlineSince = useSelector(selectOfflineSince);
  const pendingCommands = useSelector(selectPendingCommands);
  const rejectedBills = groupBySession(useSelector(selectRejectedCommands));
  const interruptedCommands = useSelector(selectInterruptedCommands);
  const isOnline = offlineSince === null;
  const isEmpty = pendingCommands.length + rejectedBills.length + interruptedCommands.length === 0;
  const unlistedCount = pendingCommands.length - MAX_LISTED_COMMANDS;

  const subtitle = isOnline ? t('sync.online') : t('states.offlineSince', { time: formatTime(offlineSince) });
  const footer = isOnline && pendingCommands.length > 0 && (
    <Button flex={1} icon="refresh-cw" label={t('sync.sendNow')} onPress={commandQueue.replayCommands} />
  );
  return (
    <Screen
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('sync.title')} subtitle={subtitle} />}
      footer={footer}
    >
      {isEmpty && (
        <EmptyState
          icon={isOnline ? 'check-circle' : 'wifi-off'}
          tone={isOnline ? 'accent' : 'warning'}
          title={t('sync.empty')}
          message={t(isOnline ? 'sync.emptyHint' : 'sync.offlineHint')}
        />
      )}
      {interruptedCommands.length > 0 && <SectionHeader title={t('sync.payments')} />}
      {interruptedCommands.map((command) => (
        <InterruptedCommandCard key={command.requestId} command={command} />
      ))}
      {rejectedBills.length > 0 && <SectionHeader title={t('sync.rejected')} />}
      {rejectedBills.map(({ id, commands }) => (
        <RejectedBillCard key={id} title={getBillTitle(t, commands[0])} commands={commands} />
      ))}
      {pendingCommands.length > 0 && (
        <>
          <SectionHeader title={t('sync.waiting')} />
          <Text color="muted">{t('sync.waitingHint')}</Text>
        </>
      )}
      <RowGroup>
        {pendingCommands.slice(0, MAX_LISTED_COMMANDS).map((command) => (
          <QueuedCommandRow
            key={command.requestId}
            command={command}
            detail={getBillTitle(t, command)}
            icon="upload-cloud"
            tone="warning"
          />
        ))}
      </RowGroup>
      {unlistedCount > 0 && <Text color="muted">{t('sync.more', { count: unlistedCount })}</Text>}
    </Screen>
  );
}
