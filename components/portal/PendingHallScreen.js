import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { ResourceView } from '../ui/ResourceView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

const BROKEN_LINK_REASONS = ['NOT_FOUND', 'INVALID_INPUT'];

/** The states of a hall's `resource` that has no data yet. */
export function PendingHallScreen({ resource }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('portal.title')} />}>
      {BROKEN_LINK_REASONS.includes(resource.error?.reason) ? (
        <EmptyState icon="link" tone="neutral" title={t('portal.unknownHall')} message={t('portal.unknownHallHint')} />
      ) : (
        <ResourceView resource={resource}>{() => null}</ResourceView>
      )}
    </Screen>
  );
}
