/** A Map from each value of `field` to its `items`, in order. Node 20 and Hermes lack `Map.groupBy`. */
export function groupBy(items, field) {
  const groups = new Map();
  for (const item of items) {
    if (!groups.has(item[field])) groups.set(item[field], []);
    groups.get(item[field]).push(item);
  }
  return groups;
}
