import { ResourceView } from './ResourceView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** For a screen whose header or form needs its data: shows the states under `title`, then `children(data)` alone. */
export function ResourceScreen({ title, resource, children }) {
  if (resource.data && resource.error?.reason !== 'PERMISSION_DENIED') return children(resource.data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ResourceView resource={resource}>{children}</ResourceView>
    </Screen>
  );
}
