import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useFormat } from '../../hooks/useFormat';
import { selectOfflineSince } from '../../state/connectionSlice';
import { selectInterruptedCommands, selectPendingCommands, selectRejectedCommands } from '../../state/queueSlice';
import { Banner } from '../ui/Banner';

const SLOW_SYNC_MS = 4000;

function openSyncScreen() {
  router.push('/sync');
}

function ConnectionBanner() {
  const { t, formatTime } = useFormat();
  const offlineSince = useSelector(selectOfflineSince);
  const count = useSelector((state) => selectPendingCommands(state).length);
  const isSyncSlow = useDelayedFlag(count > 0, SLOW_SYNC_MS);

  if (offlineSince === null) {
    return isSyncSlow && <Banner icon="refresh-cw" message={t('sync.sending', { count })} onPress={openSyncScreen} />;
  }
  const time = formatTime(offlineSince);
  const message = count > 0 ? t('sync.offlineWithChanges', { time, count }) : t('states.offlineSince', { time });
  return <Banner tone="warning" icon="wifi-off" message={message} onPress={openSyncScreen} />;
}

function AttentionBanner() {
  const { t } = useFormat();
  const rejectedCount = useSelector((state) => selectRejectedCommands(state).length);
  const interruptedCommands = useSelector(selectInterruptedCommands);

  if (rejectedCount > 0) {
    return (
      <Banner tone="danger" message={t('sync.needsAttention', { count: rejectedCount })} onPress={openSyncScreen} />
    );
  }
  if (interruptedCommands.length === 0) return null;
  const isChecking = interruptedCommands.some(({ status }) => status === 'unconfirmed');
  return <Banner message={t(isChecking ? 'sync.checkingPayment' : 'sync.paymentChecked')} onPress={openSyncScreen} />;
}

/** Says when the device is offline, how many commands wait, and when something needs the user. */
export function SyncBanner() {
  return (
    <>
      <ConnectionBanner />
      <AttentionBanner />
    </>
  );
}
