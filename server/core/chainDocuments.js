import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { DomainError } from '../../domain/errors.js';
import { listActiveFilters } from '../../domain/queries/querySpec.js';
import { createTransactionSource } from './createTransactionSource.js';

const PAGE_SIZE = 30;
const SCAN_PAGE_SIZE = 500;

function toDocument(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

function toIncrements(counters) {
  return Object.fromEntries(
    Object.entries(counters).map(([key, value]) => [
      key,
      typeof value === 'number' ? FieldValue.increment(value) : toIncrements(value),
    ]),
  );
}

/** `path` is relative to the chain document, which is itself ''. A leading slash names a top-level document. */
export function getChainReference(firestore, chainId, path) {
  return firestore.doc(path.startsWith('/') ? path : `chains/${chainId}/${path}`);
}

export function buildQuery(firestore, chainId, spec) {
  let query = firestore.collection(`chains/${chainId}/${spec.path}`);
  for (const filter of listActiveFilters(spec)) query = query.where(...filter);
  for (const order of spec.orderBy ?? []) query = query.orderBy(...order);
  return spec.limit ? query.limit(spec.limit) : query;
}

/** Reads documents of one chain as `{ id, ...fields }`, inside `transaction` when it is given. */
export function createChainReader(firestore, chainId, transaction) {
  async function getAll(paths) {
    if (paths.length === 0) return [];
    const references = paths.map((path) => getChainReference(firestore, chainId, path));
    return (await (transaction ?? firestore).getAll(...references)).map(toDocument);
  }

  async function getDocument(path) {
    const [document] = await getAll([path]);
    return document;
  }

  /** Throws NOT_FOUND if the document is missing or, with `storeId`, belongs to another store. */
  async function getRequired(path, { storeId } = {}) {
    const document = await getDocument(path);
    if (!document || (storeId && document.storeId !== storeId)) {
      throw new DomainError('NOT_FOUND', `document ${path} does not exist (chainId=${chainId}, storeId=${storeId})`);
    }
    return document;
  }

  async function runQuery(query) {
    return (await (transaction ? transaction.get(query) : query.get())).docs.map(toDocument);
  }

  /** Returns `{ items, nextCursor }`; `nextCursor` is null on the last page. */
  async function listPage(spec, { cursor, pageSize = PAGE_SIZE } = {}) {
    const orderBy = spec.orderBy ?? [];
    const query = buildQuery(firestore, chainId, spec)
      .orderBy(FieldPath.documentId(), orderBy.at(-1)?.[1])
      .limit(pageSize);
    const items = await runQuery(cursor ? query.startAfter(...cursor) : query);
    const lastItem = items[pageSize - 1];
    return { items, nextCursor: lastItem ? [...orderBy.map(([field]) => lastItem[field]), lastItem.id] : null };
  }

  /** Yields every match while holding one page in memory. */
  async function* scanDocuments(spec) {
    let cursor = null;
    do {
      const page = await listPage(spec, { cursor, pageSize: SCAN_PAGE_SIZE });
      yield* page.items;
      cursor = page.nextCursor;
    } while (cursor);
  }

  return {
    get: getDocument,
    getAll,
    getRequired,
    list: (spec) => runQuery(buildQuery(firestore, chainId, spec)),
    listPage,
    scan: scanDocuments,
  };
}

/**
 * Runs `callback(documents)` in one transaction. Writes are applied when it returns, so reads and writes may come in
 * any order, and a read never sees a write of the same transaction.
 */
export function runChainTransaction(firestore, chainId, callback) {
  return firestore.runTransaction(async (transaction) => {
    const writes = [];
    function deferWrite(method, path, ...writeArguments) {
      writes.push(() => transaction[method](getChainReference(firestore, chainId, path), ...writeArguments));
    }
    const result = await callback({
      ...createChainReader(firestore, chainId, createTransactionSource(transaction)),
      create: (path, fields) => deferWrite('create', path, fields),
      set: (path, fields) => deferWrite('set', path, fields),
      update: (path, fields) => deferWrite('update', path, fields),
      delete: (path) => deferWrite('delete', path),
      /** Adds nested integer `counters` and merges `fields`, without reading the document. */
      increment(path, counters, fields = {}) {
        if (Object.keys(counters).length > 0)
          deferWrite('set', path, { ...fields, ...toIncrements(counters) }, { merge: true });
      },
    });
    for (const applyWrite of writes) applyWrite();
    return result;
  });
}
