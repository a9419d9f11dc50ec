import { bookMatch, cancelBooking, cancelMatch, saveMatch, setBookingAttendance } from './matchCommands.js';
import { cancelReservation, createReservation, markReservationAttended } from './reservationCommands.js';

export const commands = {
  saveMatch,
  cancelMatch,
  bookMatch,
  cancelBooking,
  setBookingAttendance,
  createReservation,
  cancelReservation,
  markReservationAttended,
};
