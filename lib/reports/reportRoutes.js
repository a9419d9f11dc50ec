/** The `storeId` route parameter that stands for every store. */
export const ALL_STORES = 'all';

export function getReportRoute(type, { storeId, period } = {}) {
  return { pathname: '/reports/[type]', params: { type, ...(storeId && { storeId }), ...period } };
}
