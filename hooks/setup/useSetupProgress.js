import { useState } from 'react';
import { useStaff } from '../../providers/StaffContext';
import { useServerQuery } from '../useServerQuery';

/** `{ [stepName]: isDone }` for the selected store, or null while loading and when there is nothing to prompt for. */
export function useSetupProgress() {
  const { store, can } = useStaff();
  // Server queries reload after every command, so a finished store stops asking.
  const [finishedStoreId, setFinishedStoreId] = useState(null);
  const isPending = can('store.manage') && !store.isSetupSkipped && finishedStoreId !== store.id;
  const { data: progress } = useServerQuery('getSetupProgress', isPending ? { storeId: store.id } : null);
  if (!isPending || !progress) return null;
  if (Object.values(progress).includes(false)) return progress;
  setFinishedStoreId(store.id);
  return null;
}
