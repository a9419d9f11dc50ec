import { z } from 'zod';
import {
  allowBlank,
  createIntegerSchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  timeSchema,
} from '../schemas.js';
import { MAX_RESERVATION_MINUTES, MIN_RESERVATION_MINUTES } from './reservation.js';

const MAX_SLOT_COUNT = 24;
const MAX_SLOT_CAPACITY = 128;

/** `date` is a calendar date and `time` is on the store's wall clock. */
export const matchSlotSchema = z.object({
  slotId: idSchema.optional(),
  date: dateSchema,
  time: timeSchema,
  capacity: createIntegerSchema({ min: 1, max: MAX_SLOT_CAPACITY }),
});

function hasDistinctSlots(slots) {
  const keys = slots.flatMap(({ slotId, date, time }) => [`${date} ${time}`, ...(slotId ? [slotId] : [])]);
  return new Set(keys).size === keys.length;
}

export const saveMatchSchema = z.object({
  storeId: idSchema,
  matchId: idSchema.optional(),
  name: nameSchema,
  note: noteSchema,
  slots: z.array(matchSlotSchema).min(1).max(MAX_SLOT_COUNT).refine(hasDistinctSlots, 'SLOTS_NOT_DISTINCT'),
});

export const storeMatchSchema = z.object({ storeId: idSchema, matchId: idSchema });
export const bookMatchSchema = storeMatchSchema.extend({ slotId: idSchema, memberId: idSchema });
export const storeBookingSchema = z.object({ storeId: idSchema, bookingId: idSchema });
export const bookingAttendanceSchema = storeBookingSchema.extend({ hasAttended: z.boolean() });

export const reservationPeriodSchema = z.object({
  storeId: idSchema,
  date: dateSchema,
  time: timeSchema,
  minutes: createIntegerSchema({ min: MIN_RESERVATION_MINUTES, max: MAX_RESERVATION_MINUTES }),
});

/** Without `tableId`, the server chooses a table that is not reserved during the period. */
export const createReservationSchema = reservationPeriodSchema
  .extend({
    tableId: allowBlank(idSchema),
    memberId: allowBlank(idSchema),
    guestName: allowBlank(nameSchema),
    phone: allowBlank(z.string().trim().max(30)),
    note: noteSchema,
  })
  .refine(({ memberId, guestName }) => Boolean(memberId ?? guestName), { message: 'REQUIRED', path: ['guestName'] });

export const storeReservationSchema = z.object({ storeId: idSchema, reservationId: idSchema });
