// What a member may see of matches and bookings: no other member's name and no staff note.
import { getRemainingCapacity } from '../../domain/bookings/match.js';
import { RESERVATION_GRACE_MS } from '../../domain/bookings/reservation.js';
import { queryMemberBookings, queryReservations, queryUpcomingMatches } from '../../domain/queries/bookings.js';
import { queryStores } from '../../domain/queries/core.js';

const LIST_LIMIT = 50;

/** Matches with their slots that have not started, in every active store, soonest first. */
export async function listOpenMatches({ documents, now }) {
  const spec = queryUpcomingMatches({ status: 'open', fromAt: now + 1 });
  const [matches, stores] = await Promise.all([
    documents.list({ ...spec, limit: LIST_LIMIT }),
    documents.list(queryStores()),
  ]);
  const activeStoreIds = stores.filter(({ active }) => active).map(({ id }) => id);
  return matches
    .filter(({ storeId }) => activeStoreIds.includes(storeId))
    .map((match) => ({
      id: match.id,
      storeId: match.storeId,
      name: match.name,
      note: match.note,
      slots: match.slots
        .filter(({ startAt }) => startAt > now)
        .map((slot) => ({
          id: slot.id,
          startAt: slot.startAt,
          capacity: slot.capacity,
          freeCount: getRemainingCapacity(slot),
        })),
    }));
}

/** The member's upcoming match bookings and table reservations, soonest first. */
export async function listMemberBookings({ documents, now }, { memberId }) {
  const scope = { memberId, status: 'booked', fromAt: now - RESERVATION_GRACE_MS };
  const [bookings, reservations] = await Promise.all([
    documents.list({ ...queryMemberBookings(scope), limit: LIST_LIMIT }),
    documents.list({ ...queryReservations(scope), limit: LIST_LIMIT }),
  ]);
  return { bookings, reservations: reservations.map(({ note, ...reservation }) => reservation) };
}
