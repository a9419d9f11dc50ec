/** One booking document per member and slot, so a member cannot hold two places in it. */
export function getBookingId({ slotId, memberId }) {
  return `${slotId}_${memberId}`;
}

export function countFreePlaces({ capacity, bookedCount }) {
  return capacity - bookedCount;
}

export function sumPlaces(slots) {
  return {
    capacity: slots.reduce((total, slot) => total + slot.capacity, 0),
    bookedCount: slots.reduce((total, slot) => total + slot.bookedCount, 0),
  };
}
