import {
  bookingAttendanceSchema,
  bookMatchSchema,
  saveMatchSchema,
  storeBookingSchema,
  storeMatchSchema,
} from '../../domain/bookings/schemas.js';
import { DomainError } from '../../domain/errors.js';
import { queryMatchBookings } from '../../domain/queries/bookings.js';
import { getTimestamp } from '../../domain/time.js';
import { assertMatchOpen, bookMatchSlot, cancelBookingRecord } from './matchBookings.js';

function buildSlot({ services, store, now }, { slotId, date, time, capacity }, savedSlots) {
  const savedSlot = savedSlots.find(({ id }) => id === slotId);
  const startAt = getTimestamp({ date, time, timezone: store.timezone });
  const bookedCount = savedSlot?.bookedCount ?? 0;
  if (startAt < now && startAt !== savedSlot?.startAt) {
    throw new DomainError('SLOT_IN_PAST', `slot ${date} ${time} is in the past`, { field: 'slots', startAt });
  }
  if (capacity < bookedCount) {
    throw new DomainError('CAPACITY_BELOW_BOOKED', `capacity ${capacity} is below bookedCount ${bookedCount}`, {
      field: 'slots',
      startAt,
      bookedCount,
    });
  }
  return { id: savedSlot?.id ?? services.generateId(), startAt, capacity, bookedCount };
}

function assertBookedSlotsKept(savedSlots, slots) {
  const removedSlot = savedSlots.find((saved) => saved.bookedCount > 0 && !slots.some(({ id }) => id === saved.id));
  if (!removedSlot) return;
  throw new DomainError('SLOT_HAS_BOOKINGS', `slot ${removedSlot.id} has ${removedSlot.bookedCount} bookings`, {
    field: 'slots',
    startAt: removedSlot.startAt,
  });
}

/** Bookings carry the name and time, so that a member's list needs no further reads. */
async function updateBookingCopies({ documents }, { storeId, matchId, name, slots }) {
  for (const booking of await documents.list(queryMatchBookings({ storeId, matchId }))) {
    const slot = slots.find(({ id }) => id === booking.slotId)?.startAt ?? booking.slot;
    if (slot !== booking.slot || name !== booking.eventName) {
      documents.update(`bookings/${booking.id}`, { eventName: name, slot });
    }
  }
}

async function handleSaveMatch(context, input) {
  const { documents, services } = context;
  const { storeId, name, note, matchId = services.generateId() } = input;
  const savedMatch = input.matchId && (await documents.getRequired(`matches/${matchId}`, { storeId }));
  const slots = input.slots
    .map((slot) => buildSlot(context, slot, savedMatch?.slots ?? []))
    .sort((left, right) => left.startAt - right.startAt);
  if (savedMatch) {
    assertMatchOpen(savedMatch);
    assertBookedSlotsKept(savedMatch.slots, slots);
    await updateBookingCopies(context, { storeId, matchId, name, slots });
  }
  documents.set(`matches/${matchId}`, { storeId, name, note, status: 'open', slots, lastSlotAt: slots.at(-1).startAt });
  return { matchId, slotIds: slots.map((slot) => slot.id) };
}

async function handleCancelMatch({ documents }, { storeId, matchId }) {
  const match = await documents.getRequired(`matches/${matchId}`, { storeId });
  assertMatchOpen(match);
  const bookings = await documents.list(queryMatchBookings({ storeId, matchId, status: 'booked' }));
  for (const { id } of bookings) documents.update(`bookings/${id}`, { status: 'cancelled' });
  const slots = match.slots.map((slot) => ({
    ...slot,
    bookedCount: slot.bookedCount - bookings.filter(({ slotId }) => slotId === slot.id).length,
  }));
  documents.update(`matches/${matchId}`, { status: 'cancelled', slots });
}

async function handleSetBookingAttendance({ documents }, { storeId, bookingId, hasAttended }) {
  const booking = await documents.getRequired(`bookings/${bookingId}`, { storeId });
  if (booking.status === 'cancelled') throw new DomainError('BOOKING_NOT_ACTIVE', `booking ${bookingId} is cancelled`);
  documents.update(`bookings/${bookingId}`, { status: hasAttended ? 'attended' : 'booked' });
}

export const saveMatch = { access: 'promotion.manage', schema: saveMatchSchema, handler: handleSaveMatch };
export const cancelMatch = { access: 'promotion.manage', schema: storeMatchSchema, handler: handleCancelMatch };
export const bookMatch = { access: 'booking.manage', schema: bookMatchSchema, handler: bookMatchSlot };
export const cancelBooking = { access: 'booking.manage', schema: storeBookingSchema, handler: cancelBookingRecord };
export const setBookingAttendance = {
  access: 'booking.manage',
  schema: bookingAttendanceSchema,
  handler: handleSetBookingAttendance,
};
