import { useCalendars } from 'expo-localization';
import { createStoreSchema, updateStoreSchema } from '../../domain/setup/schemas.js';
import { getDefaultTimezone } from '../../lib/setup/timezones';
import { useStaff } from '../../providers/StaffContext';
import { useCommandForm } from '../useForm';

// Most halls are shut at this hour, so a night's takings fall on one date.
const DEFAULT_OPEN_HOUR = 6;

/** The form that edits `store`, or creates one when there is none. */
export function useStoreForm({ store, onSuccess }) {
  const { chain, store: selectedStore } = useStaff();
  const [{ timeZone: deviceTimezone }] = useCalendars();
  const timezone = selectedStore?.timezone ?? getDefaultTimezone({ country: chain.country, deviceTimezone });
  const options = store
    ? {
        commandName: 'updateStore',
        schema: updateStoreSchema,
        input: { storeId: store.id },
        initialValues: { name: store.name, timezone: store.timezone, openHour: store.openHour, active: store.active },
      }
    : {
        commandName: 'createStore',
        schema: createStoreSchema,
        initialValues: { name: '', timezone, openHour: selectedStore?.openHour ?? DEFAULT_OPEN_HOUR },
      };
  return useCommandForm({ ...options, onSuccess });
}
