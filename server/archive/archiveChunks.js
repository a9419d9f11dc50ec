// A chunk is an archive document: records of one store and business date as JSON, beside the fields that find it.

const MAX_CHUNK_RECORD_COUNT = 100;
// The look-up fields repeat parts of the records, so twice this stays under Firestore's 1 MiB.
export const MAX_CHUNK_RECORD_BYTES = 450_000;

export function measureRecordBytes(record) {
  return Buffer.byteLength(JSON.stringify(record));
}

export function buildChunk(records, lookupFields) {
  const [{ storeId, businessDate }] = records;
  return {
    storeId,
    businessDate,
    ...lookupFields,
    recordCount: records.length,
    recordsJson: JSON.stringify(records),
    isVerified: false,
  };
}

export function parseChunkRecords(chunk) {
  return JSON.parse(chunk.recordsJson);
}

/** Groups `records`, which arrive in date order, into the arrays that each make one chunk. */
export async function* groupIntoChunks(records) {
  let group = [];
  let byteCount = 0;
  for await (const record of records) {
    const recordBytes = measureRecordBytes(record);
    const isFull = group.length === MAX_CHUNK_RECORD_COUNT || byteCount + recordBytes > MAX_CHUNK_RECORD_BYTES;
    if (group.length > 0 && (isFull || record.businessDate !== group[0].businessDate)) {
      yield group;
      group = [];
      byteCount = 0;
    }
    group.push(record);
    byteCount += recordBytes;
  }
  if (group.length > 0) yield group;
}
