import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoPermission() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock"
      tone="neutral"
      title={t('errors.PERMISSION_DENIED')}
      message={t('states.noPermissionHint')}
    />
  );
}
