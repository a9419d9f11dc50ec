import { useMemo } from 'react';
import { buildDashboard } from '../../domain/reports/dashboard.js';
import { planDashboard } from '../../domain/reports/dashboardPlan.js';
import { MINUTE_MS } from '../../domain/time.js';
import { mapResource } from '../../lib/resourceState';
import { useNow } from '../useNow';
import { useDocuments } from '../useSubscription';

/** The live result of `buildDashboard` as a resource, kept on the device for offline use. */
export function useDashboard(stores, period) {
  const now = useNow(MINUTE_MS);
  const plan = useMemo(() => planDashboard({ stores, period, now }), [stores, period, now]);
  const resource = useDocuments(plan.paths, { isCached: true });
  // Figures that stopped updating are compared with the previous period up to the time at which they stopped.
  const staleAt = resource.isStale ? resource.updatedAt : null;
  return useMemo(() => {
    const stalePlan = staleAt && planDashboard({ stores, period, now: staleAt });
    const isSameRange = String(stalePlan?.paths) === String(plan.paths);
    return mapResource(resource, (documents) => buildDashboard(isSameRange ? stalePlan : plan, documents));
  }, [resource, plan, staleAt, stores, period]);
}
