import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterKeyboard } from '../../hooks/sessions/useCounterKeyboard';
import { useOrder } from '../../hooks/sessions/useOrder';
import { useOrderCatalog } from '../../hooks/sessions/useOrderCatalog';
import { useSessionTotals } from '../../hooks/sessions/useSessionTotals';
import { sizes } from '../../lib/design/tokens';
import { goBack } from '../../lib/navigation';
import { useStaff } from '../../providers/StaffContext';
import { SyncBanner } from '../sync/SyncBanner';
import { EmptyState } from '../ui/EmptyState';
import { ResourceScreen } from '../ui/ResourceScreen';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { OrderBody } from './OrderBody';
import { OrderFooter } from './OrderFooter';
import { OrderHeader } from './OrderHeader';

function OpenOrder({ session, isPane, onAddGoods }) {
  const { can } = useStaff();
  const totals = useSessionTotals(session);
  const catalog = useOrderCatalog();
  const searchInputRef = useRef(null);

  function handleSettle() {
    if (totals.lines.length > 0 && can('table.settle')) router.push(`/settle/${session.id}`);
  }
  useCounterKeyboard({ inputRef: searchInputRef, onSettle: handleSettle });

  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<OrderHeader session={session} isPane={isPane} />}
      footer={<OrderFooter session={session} totals={totals} onSettle={handleSettle} />}
    >
      <OrderBody
        session={session}
        totals={totals}
        catalog={catalog}
        isPane={isPane}
        searchInputRef={searchInputRef}
        onAddGoods={onAddGoods}
      />
    </Screen>
  );
}

function ClosedOrder({ isPane }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('checkout.bill')} onBack={isPane ? null : goBack} />}>
      {!isPane && <SyncBanner />}
      <EmptyState
        icon="file-text"
        tone="neutral"
        title={t('order.closed')}
        message={t('order.closedHint')}
        action={{ label: t('order.backToTables'), onPress: () => router.dismissTo('/tables') }}
      />
    </Screen>
  );
}

/** One unsettled bill, as a route or (`isPane`) beside the grid. `onCreated` receives the id of a new counter sale. */
export function OrderScreen({ sessionId, isPane = false, onCreated }) {
  const { t } = useTranslation();
  const { resource, addGoods } = useOrder(sessionId, { onCreated });
  if (resource.data === null) return <ClosedOrder isPane={isPane} />;
  return (
    <ResourceScreen title={t('checkout.bill')} resource={resource}>
      {(session) => <OpenOrder session={session} isPane={isPane} onAddGoods={addGoods} />}
    </ResourceScreen>
  );
}
