import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSessionMember } from '../../domain/members/loyalty.js';
import { ZERO_AMOUNT } from '../../domain/money.js';
import { useMemberSearch } from '../../hooks/members/useMemberSearch';
import { useTiers } from '../../hooks/members/useTiers';
import { useAction } from '../../hooks/useAction';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { ResourceList } from '../ui/ResourceList';
import { Sheet } from '../ui/Sheet';
import { MemberRow } from './MemberRow';
import { MemberSearchField } from './MemberSearchField';
import { NewMemberSheet } from './NewMemberSheet';

/** Finds, scans or creates a member. It calls `onClose` and then `onSelect` with the `member` field of a session. */
export function MemberPickerSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const { can } = useStaff();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const { members, isSearching } = useMemberSearch(searchText, 'lastVisit');
  const tiers = useTiers().data ?? [];

  const [selectMember] = useAction((sessionMember) => {
    onClose();
    return onSelect(sessionMember);
  });

  const footer = can('member.create') && (
    <Button
      flex={1}
      variant="secondary"
      icon="user-plus"
      label={t('members.new')}
      onPress={() => setIsCreating(true)}
    />
  );
  return (
    <Sheet title={t('members.choose')} scroll={false} footer={footer} onClose={onClose}>
      <MemberSearchField value={searchText} onChangeText={setSearchText} onScan={selectMember} />
      <ResourceList
        resource={members}
        isSearching={isSearching}
        empty={{ icon: 'users', title: t('members.empty'), message: t('members.emptyHint') }}
        renderItem={(member) => (
          <MemberRow member={member} tiers={tiers} onPress={() => selectMember(buildSessionMember(member, tiers))} />
        )}
      />
      {isCreating && (
        <NewMemberSheet
          searchText={searchText}
          onCreated={(member) => selectMember(buildSessionMember({ ...member, lifetimeSpend: ZERO_AMOUNT }, tiers))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Sheet>
  );
}
