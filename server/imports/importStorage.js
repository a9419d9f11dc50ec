import { gunzipSync, gzipSync } from 'node:zlib';
import { DomainError } from '../../domain/errors.js';
import { IMPORT_KINDS } from '../../domain/imports/importKinds.js';
import { splitIntoChunks } from '../../domain/splitIntoChunks.js';
import { DAY_MS } from '../../domain/time.js';
import { assertAccess } from '../core/authorize.js';

// A document holds 1 MiB.
const PART_BYTES = 900 * 1024;
const UPLOAD_RETENTION_MS = DAY_MS;

function getPartPath(importId, partIndex) {
  return `imports/${importId}/importParts/${partIndex}`;
}

function listPartPaths({ id, partCount }) {
  return Array.from({ length: partCount }, (_, partIndex) => getPartPath(id, partIndex));
}

export function getBatchPath(importId, batchIndex) {
  return `imports/${importId}/importBatches/${batchIndex}`;
}

/** The import `importId` of `context.store`, if the user may import its kind. */
export async function loadImportJob({ documents, store, user }, importId) {
  const importJob = await documents.getRequired(`imports/${importId}`, { storeId: store.id });
  assertAccess(user, IMPORT_KINDS[importJob.kind].access);
  return importJob;
}

/** Keeps the file until the import starts, or for a day. Returns the number of parts. */
export function writeFileBytes({ documents, now }, importId, bytes) {
  const parts = splitIntoChunks(bytes, PART_BYTES);
  const expiresAt = new Date(now + UPLOAD_RETENTION_MS);
  parts.forEach((content, partIndex) => documents.create(getPartPath(importId, partIndex), { content, expiresAt }));
  return parts.length;
}

export async function loadFileBytes(documents, importJob) {
  const parts = await documents.getAll(listPartPaths(importJob));
  if (parts.includes(null)) throw new DomainError('IMPORT_UPLOAD_EXPIRED', `import ${importJob.id} has no file`);
  return Buffer.concat(parts.map(({ content }) => content));
}

export function deleteFileBytes({ documents }, importJob) {
  for (const path of listPartPaths(importJob)) documents.delete(path);
}

/** Compressed, so that every batch of the largest file fits in the transaction that starts the import. */
export function encodeItems(items) {
  return gzipSync(JSON.stringify(items));
}

export function decodeItems(content) {
  return JSON.parse(gunzipSync(content));
}
