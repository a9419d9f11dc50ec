import fc from 'fast-check';

/** Checks a fast-check property with a fixed seed. The last argument is its predicate. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 2027, numRuns: 300 });
}
