import { z } from 'zod';
import { reservationPeriodSchema } from '../bookings/schemas.js';
import { pinSchema } from '../members/schemas.js';
import { cursorSchema, idSchema, nameSchema } from '../schemas.js';

export const hallSchema = z.object({ chainId: idSchema });
export const joinHallSchema = hallSchema.extend({ storeId: idSchema, name: nameSchema });
export const ownPageSchema = hallSchema.extend({ cursor: cursorSchema });
export const setOwnPinSchema = hallSchema.extend({ pin: pinSchema });
export const bookOwnMatchSchema = hallSchema.extend({ matchId: idSchema, slotId: idSchema });
export const cancelOwnBookingSchema = hallSchema.extend({ bookingId: idSchema });
export const reserveOwnTableSchema = reservationPeriodSchema.omit({ tableId: true }).extend(hallSchema.shape);
export const cancelOwnReservationSchema = hallSchema.extend({ reservationId: idSchema });
