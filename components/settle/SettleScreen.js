import { router } from 'expo-router';
import { ActivityIndicator } from 'react-native';
import { usePaymentDraft } from '../../hooks/checkout/usePaymentDraft';
import { useSettlement } from '../../hooks/checkout/useSettlement';
import { useSession } from '../../hooks/sessions/useSession';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getBillRoute } from '../../lib/checkout/billLabels';
import { sizes } from '../../lib/design/tokens';
import { useRuntime } from '../../providers/AccountProvider';
import { useStaff } from '../../providers/StaffContext';
import { useColors } from '../../providers/ThemeProvider';
import { EmptyState } from '../ui/EmptyState';
import { ResourceScreen } from '../ui/ResourceScreen';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SettleForm } from './SettleForm';
import { UnconfirmedPayments } from './UnconfirmedPayments';

function StatusScreen({ children, ...emptyStateProps }) {
  const { t } = useFormat();
  return (
    <Screen maxWidth={sizes.sheetWidth} header={<ScreenHeader title={t('checkout.settle.title')} />}>
      <EmptyState {...emptyStateProps} />
      {children}
    </Screen>
  );
}

export function SettleScreen({ sessionId }) {
  const { t } = useFormat();
  const { store } = useStaff();
  const { commandQueue } = useRuntime();
  const colors = useColors();
  const isOnline = useIsOnline();
  const resource = useSession(sessionId);
  const settlement = useSettlement(sessionId);
  const paymentDraft = usePaymentDraft();

  async function handleViewBill() {
    await settlement.dismissLateError();
    router.replace(getBillRoute({ id: sessionId, storeId: store.id }));
  }

  if (settlement.unconfirmedInput) {
    return (
      <StatusScreen
        icon={isOnline ? 'loader' : 'wifi-off'}
        tone="warning"
        title={t('checkout.settle.checking')}
        message={t(isOnline ? 'errors.OUTCOME_UNKNOWN' : 'checkout.settle.checkingOffline')}
        action={{
          label: t('common.retry'),
          icon: 'refresh-cw',
          variant: 'secondary',
          onPress: commandQueue.replayCommands,
        }}
      >
        <UnconfirmedPayments input={settlement.unconfirmedInput} />
      </StatusScreen>
    );
  }
  // The listener drops a settled session before the reply arrives.
  if (resource.data === null && settlement.isSending) {
    return (
      <StatusScreen illustration={<ActivityIndicator color={colors.accent} />} title={t('checkout.settle.sending')} />
    );
  }
  if (resource.data === null) {
    return (
      <StatusScreen
        icon="check-circle"
        title={t('checkout.settle.gone')}
        message={t('checkout.settle.goneHint')}
        action={{ label: t('checkout.settle.viewBill'), onPress: handleViewBill }}
      />
    );
  }
  return (
    <ResourceScreen title={t('checkout.settle.title')} resource={resource}>
      {(session) => (
        <SettleForm
          session={session}
          isSynced={resource.isSynced}
          settlement={settlement}
          paymentDraft={paymentDraft}
        />
      )}
    </ResourceScreen>
  );
}
