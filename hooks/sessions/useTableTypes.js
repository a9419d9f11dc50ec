import { queryTableTypes } from '../../domain/queries/core.js';
import { mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { useCollection } from '../useSubscription';

/** The selected store's table types as a resource, by name. */
export function useTableTypes() {
  const { store } = useStaff();
  return mapResource(useCollection(queryTableTypes({ storeId: store.id })), (tableTypes) =>
    [...tableTypes].sort((left, right) => left.name.localeCompare(right.name)),
  );
}
