import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssignmentText } from '../../hooks/staff/useAssignmentText';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedServerQuery, useServerQuery } from '../../hooks/useServerQuery';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

function StaffPickerSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const { describeAssignment } = useAssignmentText();
  const [searchText, setSearchText] = useState('');
  const resource = usePagedServerQuery('listStaff', { searchText: useDebouncedValue(searchText).trim() });

  function handleSelect(userId) {
    onClose();
    onSelect(userId);
  }

  const footer = (
    <Button flex={1} variant="secondary" label={t('audit.filters.userId.any')} onPress={() => handleSelect(null)} />
  );
  return (
    <Sheet title={t('audit.filters.userId.title')} scroll={false} footer={footer} onClose={onClose}>
      <SearchField label={t('staff.search')} value={searchText} onChangeText={setSearchText} />
      <ResourceList
        resource={resource}
        isSearching
        renderItem={(staffUser) => (
          <ListRow
            leading={<Avatar name={staffUser.name} tone={staffUser.active ? 'accent' : 'neutral'} />}
            title={staffUser.name}
            subtitle={describeAssignment(staffUser)}
            hasChevron={false}
            onPress={() => handleSelect(staffUser.id)}
          />
        )}
      />
    </Sheet>
  );
}

/** A FilterChip for the chain's staff, who are searched and paged on the server. `userId` is null for everyone. */
export function StaffFilterChip({ userId, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: staffUser } = useServerQuery('getStaffMember', userId ? { userId } : null);
  return (
    <>
      <Chip
        icon="user"
        trailingIcon="chevron-down"
        label={staffUser?.name ?? t('audit.filters.userId.title')}
        isSelected={userId !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StaffPickerSheet onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
