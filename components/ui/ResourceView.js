import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getResourceState } from '../../lib/resourceState';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { NoPermission } from './NoPermission';
import { Skeleton } from './Skeleton';

/**
 * Shows the loading, error, offline or no-permission state of `resource`, or `children(data)`. Above data that may be
 * out of date it says how old that is, unless the screen does so itself (`showsAge={false}`).
 */
export function ResourceView({ resource, showsAge = true, children }) {
  const { t, formatError, formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const retryAction = { label: t('common.retry'), icon: 'refresh-cw', variant: 'secondary', onPress: resource.retry };

  switch (getResourceState(resource, isOnline)) {
    case 'forbidden':
      return <NoPermission />;
    case 'loading':
      return <Skeleton />;
    case 'offline':
      return (
        <EmptyState
          icon="wifi-off"
          tone="warning"
          title={t('states.offline')}
          message={t('states.offlineHint')}
          action={retryAction}
        />
      );
    case 'error':
      return (
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={t('states.loadFailed')}
          message={formatError(resource.error)}
          action={retryAction}
        />
      );
  }
  if (resource.data === null) return <EmptyState icon="help-circle" tone="neutral" title={t('errors.NOT_FOUND')} />;
  const time = resource.updatedAt && formatDateTime(resource.updatedAt);
  return (
    <>
      {isOnline && resource.error && (
        <Banner
          tone="warning"
          message={t('states.refreshFailed', { time })}
          actionLabel={t('common.retry')}
          onPress={resource.retry}
        />
      )}
      {!isOnline && showsAge && <Banner tone="warning" icon="wifi-off" message={t('states.offlineData', { time })} />}
      {children(resource.data)}
    </>
  );
}
