import { useTranslation } from 'react-i18next';
import { PERMISSION_GROUPS } from '../../domain/staff/permissionGroups.js';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { getPermissionText } from '../../lib/staff/permissionText';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const GROUP_ICONS = {
  counter: 'grid',
  members: 'users',
  marketing: 'gift',
  stock: 'package',
  store: 'home',
  people: 'shield',
};

/** What `permissions` allow, in words, one row for each group. */
export function PermissionSummary({ permissions }) {
  const { t } = useTranslation();
  const groups = Object.entries(PERMISSION_GROUPS)
    .map(([name, groupPermissions]) => ({
      name,
      titles: groupPermissions
        .filter((permission) => permissions.includes(permission))
        .map((permission) => getPermissionText(t, permission).title),
    }))
    .filter(({ titles }) => titles.length > 0);
  return (
    <RowGroup>
      {groups.map(({ name, titles }) => (
        <ListRow key={name} icon={GROUP_ICONS[name]} title={t(`roles.groups.${name}`)} subtitle={joinDetails(titles)} />
      ))}
      <ListRow icon="clock" tone="neutral" title={t('roles.everyone')} subtitle={t('roles.everyoneHint')} />
    </RowGroup>
  );
}
