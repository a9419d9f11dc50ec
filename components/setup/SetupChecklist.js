import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSetupProgress } from '../../hooks/setup/useSetupProgress';
import { useCommand } from '../../hooks/useCommand';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { SectionHeader } from '../ui/SectionHeader';
import { SetupSteps } from './SetupSteps';

const DESTINATIONS = {
  tables: { route: '/table-setup/new', access: 'store.manage' },
  goods: { route: '/goods/edit', access: 'stock.manage' },
  staff: { route: '/staff/invite', access: 'staff.manage' },
};

/** Prompts for what a new store still lacks. Renders nothing once that is done or skipped, or without `store.manage`. */
export function SetupChecklist() {
  const { t } = useTranslation();
  const { store, can } = useStaff();
  const progress = useSetupProgress();
  const skipSetup = useCommand('skipSetup');
  if (!progress) return null;

  const actions = Object.fromEntries(
    Object.entries(DESTINATIONS)
      .filter(([, { access }]) => can(access))
      .map(([stepName, { route }]) => [stepName, () => router.push(route)]),
  );
  return (
    <Column gap="xs">
      <SectionHeader title={t('setup.checklistTitle', { name: store.name })} />
      <SetupSteps progress={progress} actions={actions} />
      {!progress.goods && can('stock.manage') && (
        <Button variant="link" icon="upload" label={t('setup.importFiles')} onPress={() => router.push('/imports')} />
      )}
      {progress.tables && (
        <Button variant="link" label={t('setup.skip')} onPress={() => skipSetup({ storeId: store.id })} />
      )}
    </Column>
  );
}
