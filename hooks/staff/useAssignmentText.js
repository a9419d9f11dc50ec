import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../lib/i18n/joinDetails';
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
      .sort((left, right) => left.localeCompare(right))
      .join(t('staff.listSeparator'));
  }

  return {
    getRoleName,
    getStoreNames,
    describeAssignment: (assignment) => joinDetails([getRoleName(assignment.roleId), getStoreNames(assignment)]),
  };
}
