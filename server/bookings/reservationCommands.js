import { createReservationSchema, storeReservationSchema } from '../../domain/bookings/schemas.js';
import { cancelReservationRecord, closeReservation, reserveTable } from './reservations.js';

const access = 'booking.manage';

export const createReservation = { access, schema: createReservationSchema, handler: reserveTable };
export const cancelReservation = { access, schema: storeReservationSchema, handler: cancelReservationRecord };
export const markReservationAttended = {
  access,
  schema: storeReservationSchema,
  handler: (context, { reservationId }) => closeReservation(context, { reservationId, status: 'attended' }),
};
