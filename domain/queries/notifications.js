export function queryActiveAllStoreUsers() {
  return {
    path: 'users',
    where: [
      ['allStores', '==', true],
      ['active', '==', true],
    ],
  };
}
