import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BILL_LIST_ACCESS } from '../../domain/checkout/billAccess.js';
import { useUpcomingReservations } from '../../hooks/bookings/useUpcomingReservations';
import { NEW_SALE_ID } from '../../hooks/sessions/useOrder';
import { useTableSlots } from '../../hooks/sessions/useTableSlots';
import { useLayout } from '../../hooks/useLayout';
import { findBlankSale } from '../../lib/sessions/tableGrid';
import { useStaff } from '../../providers/StaffContext';
import { OrderScreen } from '../order/OrderScreen';
import { TabHeader } from '../shell/TabHeader';
import { DataAge } from '../sync/DataAge';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ResourceView } from '../ui/ResourceView';
import { Screen } from '../ui/Screen';
import { SplitView } from '../ui/SplitView';
import { NoOrderSelected } from './NoOrderSelected';
import { OfflineDataLoader } from './OfflineDataLoader';
import { OpenTableSheet } from './OpenTableSheet';
import { TableGrid } from './TableGrid';

export function TablesScreen() {
  const { t } = useTranslation();
  const { isTablet, isDesktop } = useLayout();
  const { user, can } = useStaff();
  const resource = useTableSlots();
  const reservations = useUpcomingReservations();
  const [openingTableId, setOpeningTableId] = useState(null);
  // `paneKey` stays the same when a new sale gets its id, so that the pane keeps its search and focus.
  const [selection, setSelection] = useState(null);
  const { slots = [], sessions = [] } = resource.data ?? {};

  const showOrder = useCallback(
    (sessionId) => (isTablet ? setSelection({ sessionId, paneKey: sessionId }) : router.push(`/order/${sessionId}`)),
    [isTablet],
  );
  const handlePressTable = useCallback(
    (table, session) => (session ? showOrder(session.id) : setOpeningTableId(table.id)),
    [showOrder],
  );

  const openingSlot = slots.find(({ id }) => id === openingTableId);
  const hasOrder = selection?.sessionId === NEW_SALE_ID || sessions.some(({ id }) => id === selection?.sessionId);
  const orderPane = hasOrder ? (
    <OrderScreen
      key={selection.paneKey}
      isPane
      sessionId={selection.sessionId}
      onCreated={(sessionId) => setSelection({ ...selection, sessionId })}
    />
  ) : (
    slots.length > 0 && <NoOrderSelected />
  );
  const saleButtonProps = {
    icon: 'shopping-bag',
    label: t('checkout.counterSale'),
    onPress: () => showOrder(findBlankSale(sessions, user.id)?.id ?? NEW_SALE_ID),
  };
  const header = (
    <TabHeader title={t('tabs.tables')}>
      {can(BILL_LIST_ACCESS) && (
        <IconButton icon="file-text" label={t('checkout.bills.title')} onPress={() => router.push('/bills')} />
      )}
      {isDesktop ? <Button variant="secondary" {...saleButtonProps} /> : <IconButton {...saleButtonProps} />}
    </TabHeader>
  );

  return (
    <SplitView detail={isTablet && orderPane}>
      <Screen isTab scroll={false} maxWidth="100%" header={header}>
        <ResourceView resource={resource} showsAge={false}>
          {() => (
            <>
              <DataAge resource={resource} />
              <TableGrid
                slots={slots}
                sessions={sessions}
                reservations={reservations}
                selectedSessionId={isTablet && hasOrder ? selection.sessionId : null}
                onPressTable={handlePressTable}
                onRefresh={resource.retry}
              />
            </>
          )}
        </ResourceView>
      </Screen>
      <OfflineDataLoader />
      {openingSlot && (
        <OpenTableSheet
          table={openingSlot.table}
          isOccupied={Boolean(openingSlot.session)}
          reservation={reservations[openingTableId]}
          onOpened={(sessionId) => isTablet && showOrder(sessionId)}
          onClose={() => setOpeningTableId(null)}
        />
      )}
    </SplitView>
  );
}
