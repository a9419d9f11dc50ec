import { isDeepStrictEqual } from 'node:util';
import { runChainTransaction } from '../core/chainDocuments.js';
import { buildChunk, parseChunkRecords } from './archiveChunks.js';

/**
 * Writes `records` as an unverified chunk, which no reader sees, and returns its path. The id is that of the first
 * record, so a run that resumes replaces the chunk that an interrupted run left.
 */
export async function stageChunk({ firestore, chainId }, source, records) {
  const chunkPath = `${source.archivePath}/${records[0].id}`;
  await runChainTransaction(firestore, chainId, async (documents) => {
    const isVerified = (await documents.get(chunkPath))?.isVerified;
    if (!isVerified) documents.set(chunkPath, buildChunk(records, source.getLookupFields(records)));
  });
  return chunkPath;
}

/**
 * Reads a staged chunk back and compares it with the live documents. If all are equal, one transaction publishes the
 * chunk and deletes them; otherwise it discards the chunk. Returns the number of records moved.
 */
export function commitChunk({ firestore, chainId }, source, chunkPath) {
  return runChainTransaction(firestore, chainId, async (documents) => {
    const chunk = await documents.get(chunkPath);
    if (!chunk || chunk.isVerified) return 0;

    const archivedDocuments = parseChunkRecords(chunk).flatMap(source.listDocuments);
    const liveDocuments = await documents.getAll(archivedDocuments.map(([path]) => path));
    if (!archivedDocuments.every(([, document], index) => isDeepStrictEqual(document, liveDocuments[index]))) {
      documents.delete(chunkPath);
      return 0;
    }
    documents.update(chunkPath, { isVerified: true });
    for (const [path] of archivedDocuments) documents.delete(path);
    return chunk.recordCount;
  });
}
