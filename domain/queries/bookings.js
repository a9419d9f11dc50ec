export function queryUpcomingMatches({ storeId, status, fromAt }) {
  return {
    path: 'matches',
    where: [
      ['storeId', '==', storeId],
      ['status', '==', status],
      ['lastSlotAt', '>=', fromAt],
    ],
    orderBy: [['lastSlotAt', 'asc']],
  };
}

export function queryPastMatches({ storeId, untilAt }) {
  return {
    path: 'matches',
    where: [
      ['storeId', '==', storeId],
      ['lastSlotAt', '<', untilAt],
    ],
    orderBy: [['lastSlotAt', 'desc']],
  };
}

export function queryMatchBookings({ storeId, matchId, slotId, status }) {
  return {
    path: 'bookings',
    where: [
      ['storeId', '==', storeId],
      ['matchId', '==', matchId],
      ['slotId', '==', slotId],
      ['status', '==', status],
    ],
    orderBy: [['createdAt', 'asc']],
  };
}

export function queryMemberBookings({ memberId, status, fromAt }) {
  return {
    path: 'bookings',
    where: [
      ['memberId', '==', memberId],
      ['status', '==', status],
      ['slot', '>=', fromAt],
    ],
    orderBy: [['slot', 'asc']],
  };
}

/** Reservations that start from `fromAt` and before `untilAt`. */
export function queryReservations({ storeId, memberId, status, fromAt, untilAt }) {
  return {
    path: 'reservations',
    where: [
      ['storeId', '==', storeId],
      ['memberId', '==', memberId],
      ['status', '==', status],
      ['startAt', '>=', fromAt],
      ['startAt', '<', untilAt],
    ],
    orderBy: [['startAt', 'asc']],
  };
}
