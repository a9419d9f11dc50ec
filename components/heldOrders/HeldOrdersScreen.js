import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getStoreBalancesPath } from '../../domain/paths.js';
import { useLayout } from '../../hooks/useLayout';
import { useDocuments } from '../../hooks/useSubscription';
import { useStaff } from '../../providers/StaffContext';
import { OrderScreen } from '../order/OrderScreen';
import { ChipRow } from '../ui/ChipRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SplitView } from '../ui/SplitView';
import { StoreHeldOrders } from './StoreHeldOrders';

/** With `showsAllStores`, a chip for each store gives its number of held bills and switches the list. */
export function HeldOrdersScreen({ initialStoreId, showsAllStores }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { store: selectedStore, stores, can, selectStore } = useStaff();
  const [storeId, setStoreId] = useState(initialStoreId);
  const [sessionId, setSessionId] = useState(null);
  const store = stores.find(({ id }) => id === storeId) ?? selectedStore;
  const hasStoreChips = showsAllStores && stores.length > 1 && can('report.view');
  const balances = useDocuments(hasStoreChips ? stores.map(({ id }) => getStoreBalancesPath(id)) : null).data;
  const storeOptions = stores.map(({ id, name }, index) => ({
    value: id,
    label: balances ? `${name} ${balances[index]?.heldCount ?? 0}` : name,
  }));

  // A bill is worked on in its own store.
  function handleSelect(session) {
    if (session.storeId !== selectedStore.id) selectStore(session.storeId);
    if (isTablet) setSessionId(session.id);
    else router.push(`/order/${session.id}`);
  }

  return (
    <SplitView detail={isTablet && sessionId && <OrderScreen key={sessionId} isPane sessionId={sessionId} />}>
      <Screen scroll={false} header={<ScreenHeader title={t('heldOrders.title')} subtitle={store.name} />}>
        {hasStoreChips && <ChipRow options={storeOptions} value={store.id} onChange={setStoreId} />}
        <StoreHeldOrders storeId={store.id} onSelect={can('table.operate') ? handleSelect : null} />
      </Screen>
    </SplitView>
  );
}
