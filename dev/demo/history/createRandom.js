const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A repeatable source of random values: the MINSTD generator, started from the positive integer `seed`. */
export function createRandom(seed) {
  let state = seed;
  function drawFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));
  return {
    drawFraction,
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
  };
}
