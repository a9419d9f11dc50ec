import { getRemainingCapacity, getBookingId } from '../../domain/bookings/match.js';
import { DomainError } from '../../domain/errors.js';
import { assertBooked, loadOwnRecord } from './loadOwnRecord.js';

function changeBookedCount(documents, match, slotId, countChange) {
  const slots = match.slots.map((slot) =>
    slot.id === slotId ? { ...slot, bookedCount: slot.bookedCount + countChange } : slot,
  );
  documents.update(`matches/${match.id}`, { slots });
}

/** Staff may still add a late arrival, or cancel a no-show. */
function assertMemberInTime({ user, now }, slotAt) {
  if (!user && slotAt <= now) throw new DomainError('SLOT_STARTED', `slot started at ${slotAt}`, { field: 'slotId' });
}

export function assertMatchOpen({ id, status }) {
  if (status !== 'open') throw new DomainError('MATCH_CANCELLED', `match ${id} has status ${status}`);
}

/** Takes one place in a slot for a member. With `context.store`, the match must be that store's. */
export async function bookMatchSlot(context, { matchId, slotId, memberId }) {
  const { documents, store, now } = context;
  const match = await documents.getRequired(`matches/${matchId}`, { storeId: store?.id });
  const slot = match.slots.find(({ id }) => id === slotId);
  if (!slot) throw new DomainError('NOT_FOUND', `match ${matchId} has no slot ${slotId}`);
  assertMatchOpen(match);
  assertMemberInTime(context, slot.startAt);

  const member = await documents.getRequired(`members/${memberId}`);
  const bookingId = getBookingId({ slotId, memberId });
  const earlierBooking = await documents.get(`bookings/${bookingId}`);
  if (earlierBooking && earlierBooking.status !== 'cancelled') {
    throw new DomainError('ALREADY_BOOKED', `member ${memberId} has a place in slot ${slotId}`, {
      field: 'slotId',
      name: member.name,
    });
  }
  if (getRemainingCapacity(slot) <= 0) {
    throw new DomainError('SLOT_FULL', `slot ${slotId} has reached capacity ${slot.capacity}`, { field: 'slotId' });
  }

  changeBookedCount(documents, match, slotId, 1);
  documents.set(`bookings/${bookingId}`, {
    storeId: match.storeId,
    matchId,
    slotId,
    eventName: match.name,
    slot: slot.startAt,
    memberId,
    memberName: member.name,
    status: 'booked',
    createdAt: now,
  });
  return { bookingId };
}

/** Cancels a match booking and frees its place. */
export async function cancelBookingRecord(context, { bookingId }) {
  const { documents } = context;
  const booking = await loadOwnRecord(context, `bookings/${bookingId}`);
  assertBooked(booking);
  assertMemberInTime(context, booking.slot);
  changeBookedCount(documents, await documents.getRequired(`matches/${booking.matchId}`), booking.slotId, -1);
  documents.update(`bookings/${bookingId}`, { status: 'cancelled' });
}
