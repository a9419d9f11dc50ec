/** One booking document per member and slot, so a member cannot hold two places in it. */
export function getBookingId({ slotId, memberId }) {
  return `${slotId}_${memberId}`;
}

export function getRemainingCapacity({ capacity, bookedCount }) {
  return capacity - bookedCount;
}

export function sumSlotCounts(slots) {
  return {
    capacity: slots.reduce((total, slot) => total + slot.capacity, 0),
    bookedCount: slots.reduce((total, slot) => total + slot.bookedCount, 0),
  };
}

/** The first of the sorted `slots` that starts from `fromAt`, or the last one once all have started. */
export function findNextSlot(slots, fromAt) {
  return slots.find(({ startAt }) => startAt >= fromAt) ?? slots.at(-1);
}
