import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import { exportPageSchema } from '../../domain/audit/schemas.js';
import { SESSION_SUBCOLLECTIONS, STORE_SUBCOLLECTIONS } from '../../domain/paths.js';
import { ACCESS } from '../../domain/permissions.js';
import { createPermissionError } from '../core/authorize.js';
import { getChainReference } from '../core/chainDocuments.js';

const PAGE_SIZE = 1000;
const MAX_PAGE_BYTES = 2 * 1024 * 1024;
const LAST_KEY = '\uf8ff';
// PIN hashes, and working data that holds no record of the business.
const EXCLUDED_COLLECTIONS = ['memberPins', 'commandResults', 'inbox', 'importParts', 'importBatches'];

/** The chain's collections are discovered rather than listed, so that the export includes those of a new feature. */
async function listExportContents({ services: { firestore }, chainId, documents }) {
  const collections = await getChainReference(firestore, chainId, '').listCollections();
  const names = [...collections.map(({ id }) => id), ...STORE_SUBCOLLECTIONS, ...SESSION_SUBCOLLECTIONS];
  return {
    chain: await documents.get(''),
    collectionNames: names.filter((name) => !EXCLUDED_COLLECTIONS.includes(name)).sort(),
  };
}

/** Returns `{ jsonLines, recordCount, nextCursor }`: one line for each document, with its path relative to the chain. */
async function handleGetExportPage({ services: { firestore }, chainId }, { collectionName, cursor }) {
  if (EXCLUDED_COLLECTIONS.includes(collectionName)) {
    throw createPermissionError(`collection ${collectionName} is not exported`);
  }
  const chainPath = `chains/${chainId}`;
  // The bounds on the document path keep the collection group within this chain.
  const query = firestore
    .collectionGroup(collectionName)
    .orderBy(FieldPath.documentId())
    .startAfter(cursor ? `${chainPath}/${cursor}` : chainPath)
    .endAt(`${chainPath}/${LAST_KEY}/${LAST_KEY}`)
    .limit(PAGE_SIZE);

  const page = { jsonLines: '', recordCount: 0, nextCursor: null };
  for await (const snapshot of query.stream()) {
    const path = snapshot.ref.path.slice(chainPath.length + 1);
    const { searchTerms, searchIndex, ...fields } = snapshot.data();
    page.jsonLines += `${JSON.stringify({ path, id: snapshot.id, fields })}\n`;
    page.recordCount += 1;
    if (page.recordCount === PAGE_SIZE || page.jsonLines.length >= MAX_PAGE_BYTES) return { ...page, nextCursor: path };
  }
  return page;
}

/** A command, so that the audit log records each export. */
export const startDataExport = {
  access: ACCESS.owner,
  schema: z.object({}),
  handler: () => ({}),
  complete: listExportContents,
};
export const getExportPage = { access: ACCESS.owner, schema: exportPageSchema, handler: handleGetExportPage };
