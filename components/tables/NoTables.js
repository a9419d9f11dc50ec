import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { SetupChecklist } from '../setup/SetupChecklist';
import { Column } from '../ui/Column';
import { EmptyState } from '../ui/EmptyState';
import { TableIllustration } from '../ui/TableIllustration';

const COLUMN_STYLE = { width: '100%', maxWidth: sizes.sheetWidth, alignSelf: 'center' };

export function NoTables() {
  const { t } = useTranslation();
  const canAddTables = useStaff().can('store.manage');
  const action = { icon: 'plus', label: t('tables.addTables'), onPress: () => router.push('/table-setup/new') };
  return (
    <Column gap="none" style={COLUMN_STYLE}>
      <EmptyState
        illustration={<TableIllustration />}
        title={t(canAddTables ? 'tables.empty' : 'tables.emptyForStaff')}
        message={t(canAddTables ? 'tables.emptyHint' : 'tables.emptyForStaffHint')}
        action={canAddTables ? action : null}
      />
      <SetupChecklist />
    </Column>
  );
}
