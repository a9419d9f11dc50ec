// AsyncStorage on Android holds 6 MB in all and about 2 MB in one entry; the command queue needs the rest.
const MAX_TOTAL_BYTES = 3_900_000;
const MAX_ENTRY_BYTES = 1_900_000;

function measureBytes(snapshot) {
  return new TextEncoder().encode(JSON.stringify(snapshot)).length;
}

/** The last server data by key, as `{ data, updatedAt }`. The least recently updated entries are evicted first. */
export function createSnapshotCache(storage, storedSnapshots) {
  const entries = new Map(
    Object.entries(storedSnapshots)
      .sort(([, left], [, right]) => left.updatedAt - right.updatedAt)
      .map(([key, snapshot]) => [key, { snapshot, byteCount: measureBytes(snapshot) }]),
  );

  async function evictOverflow() {
    let totalBytes = [...entries.values()].reduce((total, entry) => total + entry.byteCount, 0);
    for (const [key, { byteCount }] of [...entries]) {
      if (totalBytes <= MAX_TOTAL_BYTES) return;
      totalBytes -= byteCount;
      entries.delete(key);
      await storage.remove(key);
    }
  }

  return {
    get: (key) => entries.get(key)?.snapshot,
    async set(key, snapshot) {
      const byteCount = measureBytes(snapshot);
      entries.delete(key);
      if (byteCount > MAX_ENTRY_BYTES) return storage.remove(key);
      entries.set(key, { snapshot, byteCount });
      await evictOverflow();
      // A newer snapshot may have been saved during the eviction.
      return entries.get(key)?.snapshot === snapshot ? storage.save(key, snapshot) : undefined;
    },
  };
}
