import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PERMISSIONS } from '../../domain/permissions.js';
import { canEditRole } from '../../domain/staff/staffRules.js';
import { useRoles } from '../../hooks/staff/useRoles';
import { sizes } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';

export function RoleListScreen() {
  const { t } = useTranslation();
  const { user, chain } = useStaff();

  function renderRole(role) {
    const isEditable = canEditRole(user, role);
    return (
      <ListRow
        icon="shield"
        tone={role.isDefault ? 'accent' : 'info'}
        title={role.label}
        subtitle={t('roles.permissionCount', { grantedCount: role.permissions.length, totalCount: PERMISSIONS.length })}
        trailing={!isEditable && <Icon name="lock" color="muted" />}
        onPress={isEditable ? () => router.push({ pathname: '/roles/edit', params: { roleId: role.id } }) : undefined}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('roles.title')} subtitle={chain.name} />}
      footer={<Button flex={1} icon="plus" label={t('roles.add')} onPress={() => router.push('/roles/edit')} />}
    >
      <ResourceList
        resource={useRoles()}
        header={<Text color="muted">{t('roles.intro')}</Text>}
        renderItem={renderRole}
      />
    </Screen>
  );
}
