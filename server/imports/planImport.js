import { buildEntries } from '../../domain/imports/entries.js';
import { createSettingsSchema } from '../../domain/imports/schemas.js';
import { createChainReader } from '../core/chainDocuments.js';
import { parseInput } from '../core/parseRequest.js';
import { readTable } from './files/readTable.js';
import { goodsImporter } from './importers/goodsImporter.js';
import { membersImporter } from './importers/membersImporter.js';
import { statementImporter } from './importers/statementImporter.js';
import { vouchersImporter } from './importers/vouchersImporter.js';
import { loadFileBytes } from './importStorage.js';

/**
 * `planEntries(context, entries, settings)` only reads, and resolves to one `{ outcome, change }` per entry; preview
 * and import both call it. `applyChanges(context, changes, settings)` writes the changes in the same transaction.
 */
export const IMPORTERS = {
  goods: goodsImporter,
  members: membersImporter,
  vouchers: vouchersImporter,
  statement: statementImporter,
};

/** Every entry of an uploaded file under `settings`. It reads outside the caller's transaction, so it locks nothing. */
export async function loadEntries(context, importJob, settings) {
  const { kind } = importJob;
  const { columns } = parseInput(createSettingsSchema(kind), settings);
  const documents = createChainReader(context.services.firestore, context.chainId);
  const table = await readTable(kind, await loadFileBytes(documents, importJob), importJob.encoding);
  const entries = buildEntries({ kind, table, columns, country: context.chain.country });
  const missingOutcomes = await IMPORTERS[kind].listMissingOutcomes?.({ ...context, documents }, entries, settings);
  return entries.concat(missingOutcomes ?? []);
}

/** `{ outcomes, changes }` for one batch, with the outcomes in the order of `entries`. */
export async function planBatch(context, { kind, entries, settings }) {
  const validEntries = entries.filter(({ fields }) => fields);
  const plans = validEntries.length > 0 ? await IMPORTERS[kind].planEntries(context, validEntries, settings) : [];
  const outcomesByEntry = new Map(validEntries.map((entry, index) => [entry, plans[index].outcome]));
  return {
    outcomes: entries.map((entry) => outcomesByEntry.get(entry) ?? entry),
    changes: plans.map(({ change }) => change).filter(Boolean),
  };
}
