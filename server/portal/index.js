import { getMembership, joinHall, linkOwnCard, removeOwnPin, setOwnPin } from './membership.js';
import {
  bookOwnMatch,
  cancelOwnBooking,
  cancelOwnReservation,
  getOwnBookings,
  listFreeTables,
  listReservableTableTypes,
  reserveOwnTable,
} from './ownBookings.js';
import { listOwnCardChanges, listOwnCoupons, listOwnVisits } from './ownHistory.js';

export const commands = {
  joinHall,
  linkOwnCard,
  setOwnPin,
  removeOwnPin,
  bookOwnMatch,
  cancelOwnBooking,
  reserveOwnTable,
  cancelOwnReservation,
};

export const queries = {
  getMembership,
  listOwnCardChanges,
  listOwnCoupons,
  listOwnVisits,
  listFreeTables,
  listReservableTableTypes,
  getOwnBookings,
};
