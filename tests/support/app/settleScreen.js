import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../domain/time.js';
import { createMember } from '../memberFixtures.js';
import { addGoods, changeSession, openRetailSession, openTable } from '../sessionFixtures.js';
import { createTestChain } from './createTestChain';
import { pressButton, typeInto } from './interactions';
import { renderApp } from './renderApp';

/** A counter sale of one line at `price`, so that no running timer changes its amount. */
export async function createCounterBill(chain, { price, name, member }) {
  const sessionId = await openRetailSession(chain);
  await addGoods(chain, sessionId, { price, ...(name && { name }) });
  if (member)
    await changeSession(chain, sessionId, 'setSessionMember', { memberId: await createMember(chain, member) });
  return sessionId;
}

/** T1 after `minutes` of play at 1.00 a minute. The last minute has just begun, so a slow test does not add another. */
export async function createTableBill(chain, { minutes }) {
  return openTable(chain, { occurredAt: chain.clock.getTime() - (minutes - 1) * MINUTE_MS - 1000 });
}

/** Opens Settle as the cashier, on the bill that `createBill(chain, options)` makes. */
export async function renderSettleScreen(options, createBill = createCounterBill) {
  const chain = await createTestChain();
  const sessionId = await createBill(chain, options);
  const app = await renderApp({ chain, actor: chain.cashier, route: `/settle/${sessionId}` });
  await screen.findByText('Amount due');
  return { chain, sessionId, app };
}

export async function enterVoucherCode(code) {
  await pressButton(/^Group-buy voucher/);
  await typeInto('Voucher code', code);
  await pressButton('Use this code');
}

export function listPayments(chain, sessionId) {
  return chain.documents.list({ path: `sessions/${sessionId}/payments` });
}
