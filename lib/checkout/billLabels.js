export function getBillTitle(t, { tableLabel }) {
  return tableLabel ? t('checkout.tableBill', { label: tableLabel }) : t('checkout.counterSale');
}

export function getBillRoute({ id, storeId }, params) {
  return { pathname: '/bill/[sessionId]', params: { sessionId: id, storeId, ...params } };
}
