import { monthSchema } from '../domain/schemas.js';
import { getMonth } from '../domain/time.js';
import { useToday } from './useNow';

/** The month that a route parameter names, or the current one if it is missing or malformed. */
export function useLinkedMonth(parameter) {
  const today = useToday();
  return monthSchema.safeParse(parameter).data ?? getMonth(today);
}
