import { querySessionChunks } from '../../domain/queries/archive.js';
import { parseChunkRecords } from './archiveChunks.js';

/**
 * The archived session with its `orderLines` and `payments` and `isArchived: true`, or null. With a `context.store`,
 * a session of another store is not found.
 */
export async function findArchivedSession({ documents, store }, sessionId) {
  const [chunk] = await documents.list(querySessionChunks({ sessionId }));
  if (!chunk || (store && chunk.storeId !== store.id)) return null;
  return { ...parseChunkRecords(chunk).find((session) => session.id === sessionId), isArchived: true };
}
