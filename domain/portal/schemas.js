import { z } from 'zod';
import { reservationPeriodSchema } from '../bookings/schemas.js';
import { pinSchema } from '../members/schemas.js';
import { allowBlank, cursorSchema, idSchema, nameSchema } from '../schemas.js';

export const hallSchema = z.object({ chainId: idSchema });
export const hallStoreSchema = hallSchema.extend({ storeId: idSchema });
export const joinHallSchema = hallStoreSchema.extend({ name: nameSchema, pin: allowBlank(pinSchema) });
export const ownPageSchema = hallSchema.extend({ cursor: cursorSchema });
export const setOwnPinSchema = hallSchema.extend({ pin: pinSchema });
export const bookOwnMatchSchema = hallSchema.extend({ matchId: idSchema, slotId: idSchema });
export const cancelOwnBookingSchema = hallSchema.extend({ bookingId: idSchema });
export const reserveOwnTableSchema = reservationPeriodSchema.extend({
  ...hallSchema.shape,
  tableTypeId: allowBlank(idSchema),
});
export const cancelOwnReservationSchema = hallSchema.extend({ reservationId: idSchema });
