import { getStoreBalancesPath } from '../../domain/paths.js';
import { ACCESS } from '../../domain/permissions.js';
import {
  bookOwnMatchSchema,
  cancelOwnBookingSchema,
  cancelOwnReservationSchema,
  hallSchema,
  hallStoreSchema,
  reserveOwnTableSchema,
} from '../../domain/portal/schemas.js';
import { queryStores, queryStoreTables } from '../../domain/queries/core.js';
import { bookMatchSlot, cancelBookingRecord } from '../bookings/matchBookings.js';
import { listMemberBookings, listOpenMatches } from '../bookings/memberViews.js';
import { cancelReservationRecord, reserveTable } from '../bookings/reservations.js';
import { assertStoreActive } from './assertStoreActive.js';

async function handleListFreeTables({ documents }) {
  const stores = (await documents.list(queryStores())).filter((store) => store.active);
  const storeBalances = await documents.getAll(stores.map((store) => getStoreBalancesPath(store.id)));
  return {
    stores: stores.map((store, index) => {
      const { tableCount = 0, occupiedTableCount = 0 } = storeBalances[index] ?? {};
      return { storeId: store.id, tableCount, freeCount: tableCount - occupiedTableCount };
    }),
  };
}

/** The types of the store's tables in service, in the order of the floor plan. */
async function handleListReservableTableTypes({ documents }, { storeId }) {
  const tables = (await documents.list(queryStoreTables({ storeId }))).filter(
    ({ active, tableTypeId }) => active && tableTypeId,
  );
  const namesById = new Map(tables.map(({ tableTypeId, tableTypeName }) => [tableTypeId, tableTypeName]));
  return { tableTypes: [...namesById].map(([id, name]) => ({ id, name })) };
}

async function handleGetOwnBookings(context) {
  const [matches, ownBookings] = await Promise.all([
    listOpenMatches(context),
    listMemberBookings(context, { memberId: context.memberId }),
  ]);
  return { matches, ...ownBookings };
}

async function handleBookOwnMatch(context, { matchId, slotId }) {
  const { storeId } = await context.documents.getRequired(`matches/${matchId}`);
  assertStoreActive(await context.documents.getRequired(`stores/${storeId}`));
  return bookMatchSlot(context, { matchId, slotId, memberId: context.memberId });
}

function handleReserveOwnTable(context, input) {
  assertStoreActive(context.store);
  return reserveTable(context, { ...input, memberId: context.memberId });
}

const access = ACCESS.member;

export const listFreeTables = { access, schema: hallSchema, handler: handleListFreeTables };
export const listReservableTableTypes = { access, schema: hallStoreSchema, handler: handleListReservableTableTypes };
export const getOwnBookings = { access, schema: hallSchema, handler: handleGetOwnBookings };
export const reserveOwnTable = { access, schema: reserveOwnTableSchema, handler: handleReserveOwnTable };
export const cancelOwnReservation = { access, schema: cancelOwnReservationSchema, handler: cancelReservationRecord };
export const cancelOwnBooking = { access, schema: cancelOwnBookingSchema, handler: cancelBookingRecord };
export const bookOwnMatch = { access, schema: bookOwnMatchSchema, handler: handleBookOwnMatch };
