import { DomainError } from '../../domain/errors.js';
import { ACCESS } from '../../domain/permissions.js';
import {
  bookOwnMatchSchema,
  cancelOwnBookingSchema,
  cancelOwnReservationSchema,
  hallSchema,
  reserveOwnTableSchema,
} from '../../domain/portal/schemas.js';
import { queryStores, queryStoreTables } from '../../domain/queries/core.js';
import { bookMatchSlot, cancelBookingRecord } from '../bookings/matchBookings.js';
import { listMemberBookings, listOpenMatches } from '../bookings/memberViews.js';
import { cancelReservationRecord, reserveTable } from '../bookings/reservations.js';

async function countStoreTables({ documents }, storeId) {
  const tables = (await documents.list(queryStoreTables({ storeId }))).filter((table) => table.active);
  return { storeId, tableCount: tables.length, freeCount: tables.filter((table) => table.state === 'free').length };
}

async function handleListFreeTables(context) {
  const stores = (await context.documents.list(queryStores())).filter((store) => store.active);
  return { stores: await Promise.all(stores.map((store) => countStoreTables(context, store.id))) };
}

async function handleGetOwnBookings(context) {
  const [matches, ownBookings] = await Promise.all([
    listOpenMatches(context),
    listMemberBookings(context, { memberId: context.memberId }),
  ]);
  return { matches, ...ownBookings };
}

function handleReserveOwnTable(context, input) {
  if (!context.store.active) throw new DomainError('NOT_FOUND', `store ${context.store.id} is not active`);
  return reserveTable(context, { ...input, memberId: context.memberId });
}

const access = ACCESS.member;

export const listFreeTables = { access, schema: hallSchema, handler: handleListFreeTables };
export const getOwnBookings = { access, schema: hallSchema, handler: handleGetOwnBookings };
export const reserveOwnTable = { access, schema: reserveOwnTableSchema, handler: handleReserveOwnTable };
export const cancelOwnReservation = { access, schema: cancelOwnReservationSchema, handler: cancelReservationRecord };
export const cancelOwnBooking = { access, schema: cancelOwnBookingSchema, handler: cancelBookingRecord };
export const bookOwnMatch = {
  access,
  schema: bookOwnMatchSchema,
  handler: (context, { matchId, slotId }) => bookMatchSlot(context, { matchId, slotId, memberId: context.memberId }),
};
