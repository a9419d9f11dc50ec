import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Text } from '../ui/Text';

const RECONNECT_MS = 10_000;

/** The time of a resource's data, while the device is offline or has a network that does not reach the server. */
export function DataAge({ resource }) {
  const { t, formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const isUnreachable = useDelayedFlag(isOnline && resource.isStale && !resource.error, RECONNECT_MS);
  if (isOnline && !isUnreachable) return null;
  return (
    <Text variant="meta" color={isOnline ? 'warning' : 'muted'}>
      {t(isOnline ? 'sync.unreachable' : 'sync.dataAge', { time: formatDateTime(resource.updatedAt) })}
    </Text>
  );
}
