import { router } from 'expo-router';
import { IMPORT_ACCESS } from '../../domain/imports/importKinds.js';
import { queryRunningImports } from '../../domain/queries/imports.js';
import { useFormat } from '../../hooks/useFormat';
import { useCollection } from '../../hooks/useSubscription';
import { useStaff } from '../../providers/StaffContext';
import { Banner } from '../ui/Banner';

/** The user's imports, of any kind and store, that are neither finished nor stopped. */
export function UnfinishedImportBanners() {
  const { t, formatCount } = useFormat();
  const { user, can } = useStaff();
  const { data: importJobs = [] } = useCollection(can(IMPORT_ACCESS) ? queryRunningImports({ userId: user.id }) : null);
  return importJobs.map(({ id, fileName, processedCount, entryCount }) => (
    <Banner
      key={id}
      tone="warning"
      icon="pause-circle"
      message={t('imports.paused', { fileName, done: formatCount(processedCount), total: formatCount(entryCount) })}

      onPress={() => router.push(`/imports/${id}`)}
    />
  ));
}
