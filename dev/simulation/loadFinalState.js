const COLLECTIONS = [
  'auditLog',
  'sessions',
  'tables',
  'ledgerEntries',
  'members',
  'cardChanges',
  'vouchers',
  'coupons',
  'stockLevels',
  'stockMoves',
  'dailyCloses',
];
const STORE_COLLECTIONS = ['dailySummaries', 'monthlySummaries', 'balances', 'closeMarkers'];

async function loadCollections(documents, prefix, names) {
  return Object.fromEntries(
    await Promise.all(names.map(async (name) => [name, await documents.list({ path: prefix + name })])),
  );
}

async function loadPayments({ services, chainId }) {
  const { docs } = await services.firestore.collectionGroup('payments').get();
  return docs.filter(({ ref }) => ref.path.startsWith(`chains/${chainId}/`)).map((snapshot) => snapshot.data());
}

/** Every document that the checks read, by collection name. */
export async function loadFinalState(environment) {
  const { documents } = environment;
  const stores = environment.stores.map(async (store) => ({
    ...store,
    ...(await loadCollections(documents, `stores/${store.id}/`, STORE_COLLECTIONS)),
  }));
  return {
    stores: await Promise.all(stores),
    payments: await loadPayments(environment),
    ...(await loadCollections(documents, '', COLLECTIONS)),
  };
}
