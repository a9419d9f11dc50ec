import { router } from 'expo-router';
import { useState } from 'react';
import { ACCESS } from '../../domain/permissions.js';
import { coversAccess } from '../../domain/staff/staffRules.js';
import { useAssignmentText } from '../../hooks/staff/useAssignmentText';
import { useFormat } from '../../hooks/useFormat';
import { useServerQuery } from '../../hooks/useServerQuery';
import { sizes } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { ResourceView } from '../ui/ResourceView';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';
import { ContactRows } from './ContactRows';
import { EditStaffSheet } from './EditStaffSheet';
import { PermissionSummary } from './PermissionSummary';
import { StaffActivationButton } from './StaffActivationButton';

function ProfileCard({ staffUser }) {
  const { t, formatInstantDate } = useFormat();
  const { getRoleName, getStoreNames } = useAssignmentText();
  const { name, roleId, active, createdAt, deactivatedAt } = staffUser;
  return (
    <Card isSubtle>
      <Row gap="sm">
        <Avatar name={name} tone={active ? 'accent' : 'neutral'} size={sizes.row} />
        <Column gap="xxs" fill>
          <Text variant="title">{name}</Text>
          <Row wrap>
            <Badge icon="shield" tone="info" label={getRoleName(roleId)} />
            {!active && <Badge tone="danger" label={t('staff.deactivated')} />}
          </Row>
        </Column>
      </Row>
      <Divider />
      <ContactRows staffUser={staffUser} />
      <ValueRow label={t('staff.stores')} value={getStoreNames(staffUser)} />
      <ValueRow label={t('staff.joined')} value={formatInstantDate(createdAt, 'long')} />
      {!active && <ValueRow label={t('staff.deactivated')} value={formatInstantDate(deactivatedAt, 'long')} />}
    </Card>
  );
}

function RelatedLinks({ userId }) {
  const { t } = useFormat();
  const { can } = useStaff();
  return (
    <RowGroup>
      {can('payroll.manage') && (
        <ListRow
          icon="dollar-sign"
          tone="held"
          title={t('staff.paySettings')}
          subtitle={t('staff.paySettingsHint')}
          onPress={() => router.push(`/pay-settings/${userId}`)}
        />
      )}
      {can(ACCESS.owner) && (
        <ListRow
          icon="list"
          tone="info"
          title={t('staff.activity')}
          subtitle={t('staff.activityHint')}
          onPress={() => router.push({ pathname: '/audit-log', params: { userId } })}
        />
      )}
    </RowGroup>
  );
}

function ManageButtons({ staffUser }) {
  const { t } = useFormat();
  const { user } = useStaff();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {staffUser.id !== user.id && <StaffActivationButton staffUser={staffUser} />}
      <Button flex={1} icon="edit-2" label={t('common.edit')} onPress={() => setIsEditing(true)} />
      {isEditing && <EditStaffSheet staffUser={staffUser} onClose={() => setIsEditing(false)} />}
    </>
  );
}

/** A pushed screen on a phone. Beside the list on a wide screen, `onBack` closes the pane. */
export function StaffDetailScreen({ userId, onBack }) {
  const { t } = useFormat();
  const { user, can } = useStaff();
  const resource = useServerQuery('getStaffMember', { userId });
  const canManage = Boolean(resource.data) && can('staff.manage') && coversAccess(user, resource.data);
  return (
    <Screen
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('staff.detailTitle')} onBack={onBack} />}
      footer={canManage && <ManageButtons staffUser={resource.data} />}
      onRefresh={resource.retry}
    >
      <ResourceView resource={resource}>
        {(staffUser) => (
          <>
            <ProfileCard staffUser={staffUser} />
            {can('staff.manage') && !canManage && <Banner icon="lock" message={t('staff.cannotManage')} />}
            <RelatedLinks userId={userId} />
            <SectionHeader title={t('staff.roleAllows')} />
            <PermissionSummary permissions={staffUser.permissions} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
