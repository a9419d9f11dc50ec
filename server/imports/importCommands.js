import { DomainError } from '../../domain/errors.js';
import { countActions } from '../../domain/imports/entries.js';
import { IMPORT_ACCESS, IMPORT_BATCH_SIZE, IMPORT_KINDS, MAX_FILE_BYTES } from '../../domain/imports/importKinds.js';
import { detectPlatform, matchColumns } from '../../domain/imports/matchColumns.js';
import { importSettingsSchema, storeImportSchema, uploadImportSchema } from '../../domain/imports/schemas.js';
import { sumCounters } from '../../domain/ledger/counters.js';
import { splitIntoChunks } from '../../domain/splitIntoChunks.js';
import { assertAccess } from '../core/authorize.js';
import { readTable } from './files/readTable.js';
import {
  decodeItems,
  deleteFileBytes,
  encodeItems,
  getBatchPath,
  loadImportJob,
  writeFileBytes,
} from './importStorage.js';
import { IMPORTERS, loadEntries, planBatch } from './planImport.js';

const EXAMPLE_SEARCH_ROW_COUNT = 20;

/** The first value in each column, which helps the user to recognise it. */
function listExamples({ headers, rows }) {
  const firstRows = rows.slice(0, EXAMPLE_SEARCH_ROW_COUNT);
  return headers.map((_, index) => firstRows.find(({ cells }) => cells[index])?.cells[index] ?? '');
}

async function handleUploadImport(context, input) {
  const { storeId, kind, fileName } = input;
  const { documents, services, store, user, now } = context;
  assertAccess(user, IMPORT_KINDS[kind].access);
  const bytes = Buffer.from(input.contentBase64, 'base64');
  const table = await readTable(kind, bytes, input.encoding);
  const { headers, encoding } = table;
  const rowCount = table.rows.length;
  const importId = services.generateId();
  documents.create(`imports/${importId}`, {
    storeId,
    userId: user.id,
    kind,
    fileName,
    rowCount,
    encoding,
    partCount: writeFileBytes(context, importId, bytes),
    status: 'uploaded',
    createdAt: now,
  });
  return {
    importId,
    kind,
    fileName,
    rowCount,
    encoding,
    headers,
    examples: listExamples(table),
    columns: matchColumns({ kind, headers, storeName: store.name }),
    platform: detectPlatform(headers),
  };
}

async function handleStartImport(context, { importId, columns, platform }) {
  const { documents } = context;
  const importJob = await loadImportJob(context, importId);
  if (importJob.status !== 'uploaded') return;
  const entries = await loadEntries(context, importJob, { columns, platform });
  const batches = splitIntoChunks(entries, IMPORT_BATCH_SIZE);
  batches.forEach((batch, batchIndex) => {
    documents.create(getBatchPath(importId, batchIndex), { batchIndex, content: encodeItems(batch), hasIssues: false });
  });
  deleteFileBytes(context, importJob);
  documents.update(`imports/${importId}`, {
    status: 'running',
    platform,
    batchCount: batches.length,
    entryCount: entries.length,
    processedCount: 0,
    nextBatchIndex: 0,
    counts: {},
  });
  Object.assign(context.auditDetails, { kind: importJob.kind, fileName: importJob.fileName });
}

/** A batch and the progress commit together, so an import that stops anywhere resumes with the next batch. */
async function handleImportNextBatch(context, { importId }) {
  const { documents } = context;
  const importJob = await loadImportJob(context, importId);
  const { kind, status, platform, fileName, nextBatchIndex } = importJob;
  if (status === 'uploaded') throw new DomainError('IMPORT_NOT_STARTED', `import ${importId} has status ${status}`);
  if (status !== 'running') return { isDone: true };

  const batchPath = getBatchPath(importId, nextBatchIndex);
  const entries = decodeItems((await documents.getRequired(batchPath)).content);
  const settings = { platform, fileName };
  const { outcomes, changes } = await planBatch(context, { kind, entries, settings });
  if (changes.length > 0) await IMPORTERS[kind].applyChanges(context, changes, settings);

  const issueOutcomes = outcomes.filter(({ issue }) => issue);
  if (issueOutcomes.length > 0) documents.update(batchPath, { content: encodeItems(issueOutcomes), hasIssues: true });
  else documents.delete(batchPath);
  const processedCount = importJob.processedCount + entries.length;
  const isDone = processedCount === importJob.entryCount;
  documents.update(`imports/${importId}`, {
    status: isDone ? 'done' : 'running',
    processedCount,
    nextBatchIndex: nextBatchIndex + 1,
    counts: sumCounters([importJob.counts, countActions(outcomes)]),
  });
  return { isDone };
}

/** Discards the batches that are not imported yet. The imported ones stay. */
async function handleStopImport(context, { importId }) {
  const { documents } = context;
  const { status, fileName, nextBatchIndex, batchCount } = await loadImportJob(context, importId);
  if (status !== 'running') return;
  for (let batchIndex = nextBatchIndex; batchIndex < batchCount; batchIndex += 1) {
    documents.delete(getBatchPath(importId, batchIndex));
  }
  documents.update(`imports/${importId}`, { status: 'stopped' });
  context.auditDetails.fileName = fileName;
}

export const uploadImport = {
  access: IMPORT_ACCESS,
  schema: uploadImportSchema,
  handler: handleUploadImport,
  // Room for base64, and for a file just over the limit to be refused by its own size.
  maxBytes: 2 * MAX_FILE_BYTES,
  getAuditInput: ({ contentBase64, ...input }) => input,
};
export const startImport = { access: IMPORT_ACCESS, schema: importSettingsSchema, handler: handleStartImport };
export const importNextBatch = { access: IMPORT_ACCESS, schema: storeImportSchema, handler: handleImportNextBatch };
export const stopImport = { access: IMPORT_ACCESS, schema: storeImportSchema, handler: handleStopImport };
