import { useTranslation } from 'react-i18next';
import { OWNER_ROLE_ID } from '../../domain/permissions.js';
import { canGrantRole } from '../../domain/staff/staffRules.js';
import { useRoles } from '../../hooks/staff/useRoles';
import { useFormField } from '../../hooks/useFormField';
import { useStaff } from '../../providers/StaffContext';
import { ChoiceField } from '../form/ChoiceField';
import { Banner } from '../ui/Banner';
import { Field } from '../ui/Field';
import { ResourceView } from '../ui/ResourceView';
import { PermissionSummary } from './PermissionSummary';

/** The form's `roleId` and `storeIds`, offering only what the signed-in user may grant. */
export function AssignmentFields() {
  const { t } = useTranslation();
  const { user, stores } = useStaff();
  const { value: roleId } = useFormField('roleId');

  function renderFields(roles) {
    const selectedRole = roles.find(({ id }) => id === roleId);
    const grantableRoles = roles.filter((role) => canGrantRole(user, role));
    return (
      <>
        <ChoiceField
          name="roleId"
          label={t('staff.role')}
          options={grantableRoles.map(({ id, label }) => ({ value: id, label }))}
        />
        {roleId === OWNER_ROLE_ID ? (
          <Banner tone="warning" message={t('staff.ownerWarning')} />
        ) : (
          <ChoiceField
            name="storeIds"
            label={t('staff.stores')}
            options={stores.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        {selectedRole && (
          <Field label={t('staff.roleAllows')}>
            <PermissionSummary permissions={selectedRole.permissions} />
          </Field>
        )}
      </>
    );
  }

  return <ResourceView resource={useRoles()}>{renderFields}</ResourceView>;
}
