import { useCoaches } from '../../hooks/sessions/useCoaches';
import { useOrderCatalog } from '../../hooks/sessions/useOrderCatalog';
import { usePackages } from '../../hooks/vouchers/usePackages';

/** Keeps what a bill needs in the device's cache, so that an outage does not depend on a bill having been opened first. */
export function OfflineDataLoader() {
  useOrderCatalog();
  useCoaches();
  usePackages();
  return null;
}
