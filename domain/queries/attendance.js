export function queryLatestPunch({ userId }) {
  return {
    path: 'punches',
    where: [
      ['userId', '==', userId],
      ['isVoid', '==', false],
    ],
    orderBy: [['at', 'desc']],
    limit: 1,
  };
}

export function queryPunches({ userId, storeId, startDate, endDate }) {
  return {
    path: 'punches',
    where: [
      ['userId', '==', userId],
      ['storeId', '==', storeId],
      ['isVoid', '==', false],
      ['businessDate', '>=', startDate],
      ['businessDate', '<=', endDate],
    ],
    orderBy: [['businessDate', 'asc']],
  };
}

/** Leave requests that end on or after `startDate`. */
export function queryLeaveRequests({ userId, statuses, startDate }) {
  return {
    path: 'requests',
    where: [
      ['kind', '==', 'leave'],
      ['userId', '==', userId],
      ['status', 'in', statuses],
      ['payload.endDate', '>=', startDate],
    ],
  };
}

export function queryAttendanceRequests({ userId }) {
  return {
    path: 'requests',
    where: [
      ['userId', '==', userId],
      ['kind', 'in', ['correction', 'leave']],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

export function queryApprovedAttendanceRequests({ reviewedSince }) {
  return {
    path: 'requests',
    where: [
      ['kind', 'in', ['correction', 'leave']],
      ['status', '==', 'approved'],
      ['reviewedAt', '>=', reviewedSince],
    ],
    orderBy: [['reviewedAt', 'asc']],
  };
}

export function queryActiveStoreUsers({ storeId }) {
  return {
    path: 'users',
    where: [
      ['storeIds', 'array-contains', storeId],
      ['active', '==', true],
    ],
  };
}
