import { useTranslation } from 'react-i18next';
import { Column } from '../ui/Column';
import { EmptyState } from '../ui/EmptyState';

export function NoOrderSelected() {
  const { t } = useTranslation();
  return (
    <Column fill style={{ justifyContent: 'center' }}>
      <EmptyState icon="file-text" title={t('tables.noSelection')} message={t('tables.noSelectionHint')} />
    </Column>
  );
}
