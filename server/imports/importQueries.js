import { countActions } from '../../domain/imports/entries.js';
import { IMPORT_ACCESS, IMPORT_BATCH_SIZE, WRITING_ACTIONS } from '../../domain/imports/importKinds.js';
import { importSettingsSchema, listImportIssuesSchema } from '../../domain/imports/schemas.js';
import { addCounters } from '../../domain/ledger/counters.js';
import { sumAmounts, ZERO_AMOUNT } from '../../domain/money.js';
import { queryBatchesWithIssues } from '../../domain/queries/imports.js';
import { splitIntoChunks } from '../../domain/splitIntoChunks.js';
import { decodeItems, loadImportJob } from './importStorage.js';
import { loadEntries, planBatch } from './planImport.js';

const SAMPLES_PER_ACTION = 200;
const CONCURRENT_BATCH_COUNT = 4;
const BATCHES_PER_PAGE = 10;

function addToPreview(preview, outcomes) {
  addCounters(preview.counts, countActions(outcomes));
  const writtenOutcomes = outcomes.filter(({ action }) => WRITING_ACTIONS.includes(action));
  preview.totalAmount = sumAmounts([preview.totalAmount, ...writtenOutcomes.map(({ amount }) => amount)]);
  for (const outcome of outcomes) {
    const samples = (preview.samples[outcome.action] ??= []);
    if (samples.length < SAMPLES_PER_ACTION) samples.push(outcome);
  }
}

/** `counts` and the first outcomes (`samples`) by action, and the `totalAmount` of the rows that would be written. */
async function handlePreviewImport(context, { importId, ...settings }) {
  const importJob = await loadImportJob(context, importId);
  const batches = splitIntoChunks(await loadEntries(context, importJob, settings), IMPORT_BATCH_SIZE);
  const preview = { counts: {}, samples: {}, totalAmount: ZERO_AMOUNT };
  for (const concurrentBatches of splitIntoChunks(batches, CONCURRENT_BATCH_COUNT)) {
    const plans = await Promise.all(
      concurrentBatches.map((entries) => planBatch(context, { kind: importJob.kind, entries, settings })),
    );
    for (const { outcomes } of plans) addToPreview(preview, outcomes);
  }
  return preview;
}

async function handleListImportIssues(context, { importId, cursor }) {
  await loadImportJob(context, importId);
  const page = await context.documents.listPage(queryBatchesWithIssues({ importId }), {
    cursor,
    pageSize: BATCHES_PER_PAGE,
  });
  return { items: page.items.flatMap(({ content }) => decodeItems(content)), nextCursor: page.nextCursor };
}

export const previewImport = { access: IMPORT_ACCESS, schema: importSettingsSchema, handler: handlePreviewImport };
export const listImportIssues = {
  access: IMPORT_ACCESS,
  schema: listImportIssuesSchema,
  handler: handleListImportIssues,
};
