export function queryStartedImports({ userId, storeId, kind }) {
  return {
    path: 'imports',
    where: [
      ['userId', '==', userId],
      ['storeId', '==', storeId],
      ['kind', '==', kind],
      ['status', 'in', ['running', 'done', 'stopped']],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

export function queryBatchesWithIssues({ importId }) {
  return {
    path: `imports/${importId}/importBatches`,
    where: [['hasIssues', '==', true]],
    orderBy: [['batchIndex', 'asc']],
  };
}

export function queryGoodsByNames({ names }) {
  return { path: 'goods', where: [['name', 'in', names]] };
}

export function queryRunningImports({ userId }) {
  return {
    path: 'imports',
    where: [
      ['userId', '==', userId],
      ['status', '==', 'running'],
    ],
  };
}
