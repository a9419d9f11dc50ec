import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { getCloseMarkerPath } from '../../domain/paths.js';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { useDocument } from '../../hooks/useSubscription';
import { selectRejectedCommands } from '../../state/queueSlice';
import { Banner } from '../ui/Banner';

function PostingDateNotice({ session }) {
  const { formatMessage } = useFormat();
  const today = useToday();
  const date = session.businessDate ?? today;
  const isClosed = Boolean(useDocument(getCloseMarkerPath(session.storeId, date)).data);
  if (isClosed && session.businessDate) {
    return <Banner tone="danger" icon="lock" message={formatMessage('errors.DAY_CLOSED', { date })} />;
  }
  if (isClosed) return <Banner icon="calendar" message={formatMessage('checkout.notices.todayClosed')} />;
  return date < today && <Banner icon="calendar" message={formatMessage('checkout.notices.ownDate', { date })} />;
}

/** Everything that the cashier should know before taking the money. */
export function SettleNotices({ session, quote, settlement, onOpenSheet }) {
  const { t, formatMessage } = useFormat();
  const isOnline = useIsOnline();
  const hasRejectedCommands = useSelector((state) =>
    selectRejectedCommands(state).some(({ input }) => input.sessionId === session.id),
  );
  const { previousAmount, wasRefreshed, totals } = quote;
  const offlineKey = session.status === 'held' ? 'checkout.notices.offlineHeld' : 'checkout.notices.offline';
  const changeKey = wasRefreshed ? 'checkout.notices.quoteRefreshed' : 'checkout.notices.amountChanged';
  return (
    <>
      {!isOnline && <Banner tone="warning" icon="wifi-off" message={t(offlineKey)} />}
      {previousAmount !== null && (
        <Banner tone="warning" message={formatMessage(changeKey, { previousAmount, amount: totals.amountDue })} />
      )}
      {settlement.lateError && <Banner tone="danger" message={t('checkout.notices.notRecorded')} />}
      {hasRejectedCommands && (
        <Banner tone="danger" message={t('checkout.notices.rejectedCommands')} onPress={() => router.push('/sync')} />
      )}
      {session.pendingReduction && (
        <Banner
          icon="clock"
          message={formatMessage('checkout.pending.message', { amount: session.pendingReduction.amount })}
          onPress={() => onOpenSheet('discount')}
        />
      )}
      <PostingDateNotice session={session} />
    </>
  );
}
