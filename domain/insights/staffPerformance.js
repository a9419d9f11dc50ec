/** What a staff member's bills and coaching brought in, by which the performance report ranks them. */
export function getTakingsCents({ revenueCents, coachRevenueCents }) {
  return revenueCents + coachRevenueCents;
}
