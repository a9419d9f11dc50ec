/** Adds the nested integer counters of `changes` into `counters` and returns it. Zero changes add no key. */
export function addCounters(counters, changes) {
  for (const [key, change] of Object.entries(changes)) {
    if (typeof change === 'number') {
      if (change !== 0) counters[key] = (counters[key] ?? 0) + change;
    } else {
      const group = addCounters(counters[key] ?? {}, change);
      if (Object.keys(group).length > 0) counters[key] = group;
    }
  }
  return counters;
}

export function sumCounters(counterSets) {
  return counterSets.reduce(addCounters, {});
}
