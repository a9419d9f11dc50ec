import { useTranslation } from 'react-i18next';
import { useStaff } from '../../providers/StaffContext';
import { useRoles } from './useRoles';

/** Functions that put the role and stores of a staff member or an invitation into words. */
export function useAssignmentText() {
  const { t } = useTranslation();
  const { chainStores } = useStaff();
  const { getRoleName } = useRoles();

  function getStoreNames({ allStores, storeIds }) {
    if (allStores) return t('shell.allStores');
    return chainStores
      .filter(({ id }) => storeIds.includes(id))
      .map(({ name }) => name)
      .join(t('staff.listSeparator'));
  }

  return {
    getRoleName,
    getStoreNames,
    describeAssignment: (assignment) => `${getRoleName(assignment.roleId)} · ${getStoreNames(assignment)}`,
  };
}
