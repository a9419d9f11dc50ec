import { useMemo } from 'react';
import { queryStoreTables } from '../../domain/queries/core.js';
import { combineResources, mapResource } from '../../lib/resourceState';
import { buildTableSlots } from '../../lib/sessions/tableGrid';
import { useStaff } from '../../providers/StaffContext';
import { useCollection } from '../useSubscription';
import { useStoreSessions } from './useStoreSessions';

/** A cached resource of the selected store's `{ slots, sessions }`; `buildTableSlots` describes a slot. */
export function useTableSlots() {
  const { store } = useStaff();
  const tables = useCollection(queryStoreTables({ storeId: store.id }), { isCached: true });
  const sessions = useStoreSessions(store.id);
  return useMemo(
    () =>
      mapResource(combineResources({ tables, sessions }), (data) => ({
        slots: buildTableSlots(data.tables, data.sessions),
        sessions: data.sessions,
      })),
    [tables, sessions],
  );
}
