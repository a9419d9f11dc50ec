/** The `storeId` route parameter that stands for every store. */
export const ALL_STORES = 'all';

export function getReportRoute(type, { storeId, period } = {}) {
  return { pathname: '/reports/[type]', params: { type, ...(storeId && { storeId }), ...period } };
}

export function getBillRoute({ sessionId, storeId }) {
  return { pathname: '/bill/[sessionId]', params: { sessionId, storeId } };
}

export function getMemberRoute({ memberId }) {
  return { pathname: '/member/[memberId]', params: { memberId } };
}
