import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PERMISSION_GROUPS, togglePermission } from '../../domain/staff/permissionGroups.js';
import { saveRoleSchema } from '../../domain/staff/schemas.js';
import { useRoles } from '../../hooks/staff/useRoles';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useFormField } from '../../hooks/useFormField';
import { goBack } from '../../lib/navigation';
import { mapResource } from '../../lib/resourceState';
import { getPermissionText } from '../../lib/staff/permissionText';
import { useStaff } from '../../providers/StaffContext';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { ResourceScreen } from '../ui/ResourceScreen';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';

const NEW_ROLE = { id: null, name: '', permissions: [], isDefault: false };

function PermissionSwitches() {
  const { t } = useTranslation();
  const { can } = useStaff();
  const { value: permissions, setValue } = useFormField('permissions');

  function renderSwitch(permission) {
    const { title, hint } = getPermissionText(t, permission);
    return (
      <SwitchRow
        key={permission}
        label={title}
        hint={hint}
        value={permissions.includes(permission)}
        disabled={!can(permission)}
        onChange={(isGranted) => setValue(togglePermission(permissions, permission, isGranted))}
      />
    );
  }

  return Object.entries(PERMISSION_GROUPS).map(([groupName, groupPermissions]) => (
    <Fragment key={groupName}>
      <SectionHeader title={t(`roles.groups.${groupName}`)} />
      <RowGroup>{groupPermissions.map(renderSwitch)}</RowGroup>
    </Fragment>
  ));
}

function DeleteRoleButton({ role }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const deleteRole = useCommand('deleteRole');
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    await deleteRole({ roleId: role.id });
    showSuccess(t('roles.deleted'));
    goBack();
  }

  return (
    <>
      <IconButton icon="trash-2" color="danger" label={t('roles.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('roles.deleteTitle', { name: role.label })}
          message={t('roles.deleteMessage')}
          confirmLabel={t('roles.delete')}
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function RoleForm({ role }) {
  const { t } = useTranslation();
  const form = useSaveForm({
    commandName: 'saveRole',
    schema: saveRoleSchema,
    input: { roleId: role.id },
    initialValues: { name: role.name, permissions: role.permissions },
    onClose: goBack,
  });
  return (
    <FormScreen
      form={form}
      title={role.label ?? t('roles.add')}
      subtitle={role.id && t('roles.appliesAtOnce')}
      headerActions={role.id && !role.isDefault && <DeleteRoleButton role={role} />}
    >
      {!role.isDefault && <TextField name="name" label={t('roles.name')} placeholder={t('roles.namePlaceholder')} />}
      <PermissionSwitches />
    </FormScreen>
  );
}

/** Edits the role `roleId`, or adds one without it. */
export function RoleEditScreen({ roleId }) {
  const { t } = useTranslation();
  const resource = mapResource(useRoles(), (roles) =>
    roleId ? (roles.find(({ id }) => id === roleId) ?? null) : NEW_ROLE,
  );
  return (
    <ResourceScreen title={t('roles.title')} resource={resource}>
      {(role) => <RoleForm role={role} />}
    </ResourceScreen>
  );
}
