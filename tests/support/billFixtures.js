import assert from 'node:assert/strict';
import { getCloseMarkerPath, getDailySummaryPath } from '../../domain/paths.js';
import { getStockLevelPath } from '../../domain/stock/stockLevels.js';
import { MINUTE_MS } from '../../domain/time.js';
import { runChainTransaction } from '../../server/core/chainDocuments.js';
import { createTestChain, TEST_DATE } from './createTestChain.js';
import { addGoods, openTable } from './sessionFixtures.js';

// Set-up and look-ups that the server tests of checkout share.

/** A chain with T1 played for `minutes` at 1.00 a minute. `openInput(chain)` adds to the input of `openSession`. */
export async function createPlayedBill({ minutes = 100, openInput, ...chainOptions } = {}) {
  const chain = await createTestChain(chainOptions);
  const input = await openInput?.(chain);
  const sessionId = await openTable(chain, input);
  chain.clock.advance(minutes * MINUTE_MS);
  return { chain, sessionId, key: { storeId: chain.storeId, sessionId }, ...input };
}

/** A bill of goods alone: a table opened this instant, with one line. */
export async function createGoodsBill(goodsOptions) {
  const bill = await createPlayedBill({ minutes: 0 });
  return { ...bill, ...(await addGoods(bill.chain, bill.sessionId, goodsOptions)) };
}

export function addVoucher(chain, fields) {
  const terms = { platform: 'meituan', faceValue: '10', settleValue: '9' };
  return chain.manager.execute('addVoucher', { storeId: chain.storeId, code: 'MT100', ...terms, ...fields });
}

/** Writes the marker with which a daily close begins. */
export function markDateClosed(chain, date = TEST_DATE) {
  return runChainTransaction(chain.services.firestore, chain.chainId, (documents) =>
    documents.set(getCloseMarkerPath(chain.storeId, date), { closedAt: chain.clock.getTime() }),
  );
}

export function getSession(chain, sessionId) {
  return chain.documents.get(`sessions/${sessionId}`);
}

export function getMember(chain, memberId) {
  return chain.documents.get(`members/${memberId}`);
}

export function getDailySummary(chain, date = TEST_DATE) {
  return chain.documents.get(getDailySummaryPath(chain.storeId, date));
}

export async function getStockQty(chain, goodsId) {
  const { salesWarehouseId } = await chain.documents.get(`stores/${chain.storeId}`);
  return (await chain.documents.get(getStockLevelPath(salesWarehouseId, goodsId)))?.qty ?? 0;
}

export async function listByKind(chain, path, kind) {
  return (await chain.documents.list({ path })).filter((document) => document.kind === kind);
}

export function assertRefused(promise, reason) {
  return assert.rejects(promise, { reason });
}
