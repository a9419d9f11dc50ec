import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssignmentText } from '../../hooks/staff/useAssignmentText';
import { useStaffEntries } from '../../hooks/staff/useStaffEntries';
import { useLayout } from '../../hooks/useLayout';
import { useStaff } from '../../providers/StaffContext';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { SplitView } from '../ui/SplitView';
import { InvitationSheet } from './InvitationSheet';
import { StaffDetailScreen } from './StaffDetailScreen';

function StatusBadge({ entry }) {
  const { t } = useTranslation();
  const { user } = useStaff();
  if (entry.isInvitation) {
    return (
      <Badge tone={entry.isValid ? 'info' : 'warning'} label={t(entry.isValid ? 'staff.invited' : 'staff.expired')} />
    );
  }
  if (!entry.active) return <Badge label={t('staff.deactivated')} />;
  return entry.id === user.id && <Badge tone="accent" label={t('staff.you')} />;
}

function StaffList({ onSelect }) {
  const { t } = useTranslation();
  const { stores } = useStaff();
  const { describeAssignment } = useAssignmentText();
  const [storeId, setStoreId] = useState(null);
  const [searchText, setSearchText] = useState('');
  const storeOptions = stores.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <SearchField label={t('staff.search')} value={searchText} onChangeText={setSearchText} />
      {stores.length > 1 && (
        <ChipRow
          options={[{ value: null, label: t('common.all') }, ...storeOptions]}
          value={storeId}
          onChange={setStoreId}
        />
      )}
      <ResourceList
        resource={useStaffEntries({ storeId, searchText })}
        isSearching={searchText !== ''}
        empty={{ icon: 'users', title: t('staff.empty'), message: t('staff.emptyHint') }}
        renderItem={(entry) => (
          <ListRow
            leading={<Avatar name={entry.name} tone={entry.active ? 'accent' : 'neutral'} />}
            title={entry.name}
            subtitle={describeAssignment(entry)}
            trailing={<StatusBadge entry={entry} />}
            onPress={() => onSelect(entry)}
          />
        )}
      />
    </>
  );
}

export function StaffListScreen() {
  const { t } = useTranslation();
  const { chain, can } = useStaff();
  const { isTablet } = useLayout();
  const [selectedUserId, setSelectedUserId] = useState(null);
  const [invitation, setInvitation] = useState(null);

  function handleSelect(entry) {
    if (entry.isInvitation) setInvitation(entry);
    else if (isTablet) setSelectedUserId(entry.id);
    else router.push(`/staff/${entry.id}`);
  }

  const header = (
    <ScreenHeader title={t('staff.title')} subtitle={chain.name}>
      {can('role.manage') && (
        <IconButton icon="shield" label={t('roles.title')} onPress={() => router.push('/roles')} />
      )}
    </ScreenHeader>
  );
  const footer = can('staff.manage') && (
    <Button flex={1} icon="user-plus" label={t('staff.invite')} onPress={() => router.push('/staff/invite')} />
  );
  const detail = isTablet && selectedUserId && (
    <StaffDetailScreen key={selectedUserId} userId={selectedUserId} onBack={() => setSelectedUserId(null)} />
  );
  return (
    <SplitView detail={detail}>
      <Screen scroll={false} header={header} footer={footer}>
        <StaffList onSelect={handleSelect} />
        {invitation && <InvitationSheet invitation={invitation} onClose={() => setInvitation(null)} />}
      </Screen>
    </SplitView>
  );
}
