import { Buffer } from 'node:buffer';
import fs from 'node:fs';

export function readSample(fileName) {
  return fs.readFileSync(`tests/support/importSamples/${fileName}`);
}

/** A CSV file of `memberCount` members, each with a balance of 100.00 of which 20.00 is bonus. */
export function buildMembersCsv(memberCount) {
  const rows = Array.from({ length: memberCount }, (_, index) => `Member ${index + 1},${13800000001 + index},100,20,5`);
  return ['Name,Phone,Balance,Bonus,Points', ...rows].join('\n');
}

/** Uploads `content`, a Buffer or text. Returns the input of `previewImport` and `startImport`, with `settings` on top. */
export async function uploadFile(
  chain,
  kind,
  content,
  { actor = chain.manager, storeId = chain.storeId, ...settings } = {},
) {
  const contentBase64 = Buffer.from(content).toString('base64');
  const upload = await actor.execute('uploadImport', { storeId, kind, fileName: `${kind}.csv`, contentBase64 });
  return { storeId, importId: upload.importId, columns: upload.columns, platform: upload.platform, ...settings };
}

export async function finishImport({ storeId, importId }, actor) {
  let isDone = false;
  while (!isDone) ({ isDone } = await actor.execute('importNextBatch', { storeId, importId }));
}

/** Runs a whole import. Returns its `counts` by action, and the first page of its `issues`. */
export async function importFile(chain, kind, content, options = {}) {
  const { actor = chain.manager } = options;
  const input = await uploadFile(chain, kind, content, options);
  await actor.execute('startImport', input);
  await finishImport(input, actor);
  const { counts } = await chain.documents.get(`imports/${input.importId}`);
  return { counts, issues: (await actor.query('listImportIssues', input)).items };
}

/** Each issue as `<row number> <reason>`. */
export function summarizeIssues(outcomes) {
  return outcomes.map(({ rowNumber, issue }) => `${rowNumber} ${issue.reason}`);
}
