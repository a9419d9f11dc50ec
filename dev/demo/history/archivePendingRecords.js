import { buildChunk } from '../../../server/archive/archiveChunks.js';
import { ARCHIVE_SOURCES } from '../../../server/archive/archiveSources.js';

const EMPTY_SUBCOLLECTIONS = { sessions: { orderLines: [], payments: [] } };

/** Replaces the unwritten sessions and ledger entries before `cutoffDate` by the chunks that archiving would leave. */
export function archivePendingRecords({ createdDocuments }, cutoffDate) {
  for (const source of ARCHIVE_SOURCES) {
    const collectionName = source.querySpec({}).path;
    const recordsByDay = new Map();
    for (const [path, fields] of createdDocuments) {
      const [pathCollection, id] = path.split('/');
      if (pathCollection !== collectionName || !(fields.businessDate < cutoffDate)) continue;
      const dayKey = `${fields.storeId}/${fields.businessDate}`;
      const record = { ...fields, id, ...EMPTY_SUBCOLLECTIONS[collectionName] };
      recordsByDay.set(dayKey, [...(recordsByDay.get(dayKey) ?? []), record]);
      createdDocuments.delete(path);
    }
    for (const records of recordsByDay.values()) {
      const chunk = { ...buildChunk(records, source.getLookupFields(records)), isVerified: true };
      createdDocuments.set(`${source.archivePath}/${records[0].id}`, chunk);
    }
  }
}
