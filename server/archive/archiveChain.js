import { getArchiveCutoffDate } from '../../domain/archive/archiveCutoff.js';
import { queryStores } from '../../domain/queries/core.js';
import { getStoreDate } from '../../domain/time.js';
import { createChainReader } from '../core/chainDocuments.js';
import { groupIntoChunks, MAX_CHUNK_RECORD_BYTES, measureRecordBytes } from './archiveChunks.js';
import { ARCHIVE_SOURCES } from './archiveSources.js';
import { commitChunk, stageChunk } from './moveToArchive.js';

async function* scanRecords({ documents, logger }, source, filters) {
  for await (const document of documents.scan(source.querySpec(filters))) {
    const record = await source.loadRecord(documents, document);
    if (measureRecordBytes(record) <= MAX_CHUNK_RECORD_BYTES) yield record;
    else logger.warn(`record ${record.id} exceeds ${MAX_CHUNK_RECORD_BYTES} bytes and stays live`);
  }
}

/**
 * Moves the chain's sessions and ledger entries before the cutoff into the archive, one chunk at a time, until none
 * remain or `shouldStop()` is true. It keeps no progress: what is still live is what remains to do.
 */
export async function archiveChain({ firestore, clock, logger }, chainId, { shouldStop = () => false } = {}) {
  const scope = { firestore, chainId };
  const documents = createChainReader(firestore, chainId);
  const now = await clock.getTime(chainId);
  let movedCount = 0;
  for (const store of await documents.list(queryStores())) {
    const filters = { storeId: store.id, cutoffDate: getArchiveCutoffDate(getStoreDate(store, now)) };
    for (const source of ARCHIVE_SOURCES) {
      for await (const records of groupIntoChunks(scanRecords({ documents, logger }, source, filters))) {
        if (shouldStop()) return { movedCount, isComplete: false };
        movedCount += await commitChunk(scope, source, await stageChunk(scope, source, records));
      }
    }
  }
  return { movedCount, isComplete: true };
}
