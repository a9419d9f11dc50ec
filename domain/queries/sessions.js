export function queryActiveCoaches({ storeId }) {
  return {
    path: 'coaches',
    where: [
      ['storeIds', 'array-contains', storeId],
      ['active', '==', true],
    ],
  };
}

export function queryCoachAssignments() {
  return { path: 'coachAssignments' };
}
