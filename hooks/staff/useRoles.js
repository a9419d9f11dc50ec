import { useTranslation } from 'react-i18next';
import { DEFAULT_ROLE_PERMISSIONS } from '../../domain/permissions.js';
import { queryRoles } from '../../domain/queries/staff.js';
import { mapResource } from '../../lib/resourceState';
import { useCollection } from '../useSubscription';

const DEFAULT_ROLE_IDS = Object.keys(DEFAULT_ROLE_PERMISSIONS);

function getSortIndex({ id }) {
  return DEFAULT_ROLE_IDS.includes(id) ? DEFAULT_ROLE_IDS.indexOf(id) : DEFAULT_ROLE_IDS.length;
}

/** A resource of the chain's roles, default ones first, each with its `label` and `isDefault`; and `getRoleName(roleId)`. */
export function useRoles() {
  const { t } = useTranslation();
  const resource = useCollection(queryRoles(), { isCached: true });

  function getRoleName(roleId) {
    const name = resource.data?.find(({ id }) => id === roleId)?.name;
    return name ?? t([`defaultRoles.${roleId}`, 'roles.unknown']);
  }

  const labelledResource = mapResource(resource, (roles) =>
    roles
      .map((role) => ({ ...role, label: getRoleName(role.id), isDefault: DEFAULT_ROLE_IDS.includes(role.id) }))
      .sort((left, right) => getSortIndex(left) - getSortIndex(right) || left.label.localeCompare(right.label)),
  );
  return { ...labelledResource, getRoleName };
}
