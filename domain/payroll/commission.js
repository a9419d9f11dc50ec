import { fromCents, scaleAmount, ZERO_AMOUNT } from '../money.js';

/** `counters` are a coach's `byCoach` counters for one month. The commission is rounded once, on their totals. */
export function calculateCommission(rule, { revenueCents = 0, billedMinutes = 0, serviceCount = 0 } = {}) {
  const serviceRevenue = fromCents(revenueCents);
  const services = { rule, serviceCount, billedMinutes, serviceRevenue };
  if (!rule) return { ...services, amount: ZERO_AMOUNT };
  const amount =
    rule.basis === 'service_hours'
      ? scaleAmount(rule.rate, billedMinutes, 60)
      : scaleAmount(serviceRevenue, rule.rate, 100);
  return { ...services, amount };
}
