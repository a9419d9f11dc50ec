let idCount = 0;

/** Unique within one test's chain, which is all that a session or line id has to be. */
export function createFixtureId(prefix) {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

/** Opens the chain's first table unless `input` names another, and returns the session id. */
export async function openTable(chain, { actor = chain.cashier, ...input } = {}) {
  const { sessionId } = await actor.execute('openSession', {
    storeId: chain.storeId,
    sessionId: createFixtureId('session'),
    tableId: chain.tableIds[0],
    ...input,
  });
  return sessionId;
}

export async function openRetailSession(chain, { actor = chain.cashier, ...input } = {}) {
  const { sessionId } = await actor.execute('createRetailSession', {
    storeId: chain.storeId,
    sessionId: createFixtureId('session'),
    ...input,
  });
  return sessionId;
}

/** Adds `goodsId`, or new goods with the given fields, to a bill. Returns `{ goodsId, lineId }`. */
export async function addGoods(chain, sessionId, options = {}) {
  const { actor = chain.cashier, storeId = chain.storeId, qty = 1, goodsId: givenId, ...goodsFields } = options;
  const goodsId =
    givenId ?? (await chain.owner.execute('saveGoods', { name: 'Cola', price: '5.00', ...goodsFields })).goodsId;
  const lineId = createFixtureId('line');
  await actor.execute('addGoodsLine', { storeId, sessionId, lineId, goodsId, qty });
  return { goodsId, lineId };
}

/** Runs a command on a bill of the chain's first store, as its cashier. */
export function changeSession(chain, sessionId, commandName, input = {}) {
  return chain.cashier.execute(commandName, { storeId: chain.storeId, sessionId, ...input });
}
