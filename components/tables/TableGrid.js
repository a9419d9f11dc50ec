import { router } from 'expo-router';
import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { counterSizes } from '../../lib/design/counter';
import { sizes } from '../../lib/design/tokens';
import { listWaitingSessions } from '../../lib/sessions/tableGrid';
import { SetupChecklist } from '../setup/SetupChecklist';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { PullToRefresh } from '../ui/PullToRefresh';
import { RowGroup } from '../ui/RowGroup';
import { NoTables } from './NoTables';
import { PackageAlert } from './PackageAlert';
import { TableTile } from './TableTile';
import { TileList } from './TileList';

const FILTERS = ['all', 'free', 'in_use', 'paused', 'held'];

function filterSlots(slots, filter) {
  return filter === 'all' ? slots : slots.filter(({ state }) => state === filter);
}

function getColumnCount({ width, isTablet }) {
  const gridWidth = isTablet ? width - sizes.sideRailWidth - sizes.detailPaneWidth : width;
  return Math.max(2, Math.floor(gridWidth / counterSizes.tileWidth));
}

function openHeldOrders() {
  router.push('/held-orders');
}

/** `onPressTable(table, session)` must keep its identity, or every tile renders again with the grid. */
export function TableGrid({ slots, sessions, reservations, selectedSessionId, onPressTable, onRefresh }) {
  const { t } = useFormat();
  const layout = useLayout();
  const [filter, setFilter] = useState('all');
  const waitingCount = listWaitingSessions(sessions).length;
  const hasTables = slots.length > 0;
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: `${t(value === 'all' ? 'common.all' : `tables.states.${value}`)} ${filterSlots(slots, value).length}`,
  }));

  const footer = (
    <>
      {(hasTables || waitingCount > 0) && (
        <RowGroup>
          <ListRow
            icon="bookmark"
            tone="held"
            title={t('heldOrders.title')}
            subtitle={waitingCount > 0 ? t('heldOrders.count', { count: waitingCount }) : t('heldOrders.empty')}
            onPress={openHeldOrders}
          />
        </RowGroup>
      )}
      {hasTables && <SetupChecklist />}
    </>
  );
  const noMatches = (
    <EmptyState
      icon="grid"
      tone="neutral"
      title={t(`tables.noneInState.${filter}`)}
      action={{ variant: 'secondary', label: t('tables.showAll'), onPress: () => setFilter('all') }}
    />
  );

  return (
    <>
      <PackageAlert sessions={sessions} />
      {hasTables && (
        <ChipRow options={filterOptions} value={filter} onChange={setFilter}>
          {waitingCount > 0 && (
            <Chip icon="bookmark" label={t('heldOrders.chip', { count: waitingCount })} onPress={openHeldOrders} />
          )}
        </ChipRow>
      )}
      <TileList
        items={filterSlots(slots, filter)}
        columnCount={getColumnCount(layout)}
        gap="sm"
        footer={footer}
        ListEmptyComponent={hasTables ? noMatches : <NoTables />}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        renderTile={({ table, session }) => (
          <TableTile
            table={table}
            session={session}
            reservation={reservations[table.id]}
            isSelected={session?.id === selectedSessionId}
            minHeight={layout.isDesktop ? counterSizes.wideTileHeight : counterSizes.tileHeight}
            onPress={onPressTable}
          />
        )}
      />
    </>
  );
}
