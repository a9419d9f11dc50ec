import { createHash } from 'node:crypto';

/** A repeatable source of random choices: each draw is the hash of `seed` and its position. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawDigest() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}/${drawCount}`).digest();
  }

  const drawFraction = () => drawDigest().readUInt32BE() / 2 ** 32;
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));

  return {
    chance: (probability) => drawFraction() < probability,
    /** From `min` to `max`, both included. */
    integer: drawInteger,
    /** Undefined for an empty array. */
    pick: (items) => items[drawInteger(0, items.length - 1)],
    /** Picks one of `items` in proportion to its `weight`. */
    pickWeighted(items) {
      let remainder = drawFraction() * items.reduce((total, { weight }) => total + weight, 0);
      return items.find(({ weight }) => (remainder -= weight) < 0);
    },
    generateId: () => drawDigest().toString('hex').slice(0, 24),
  };
}
