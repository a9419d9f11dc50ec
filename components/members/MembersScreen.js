import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberSearch } from '../../hooks/members/useMemberSearch';
import { useTiers } from '../../hooks/members/useTiers';
import { useLayout } from '../../hooks/useLayout';
import { PROMOTIONS_ACCESS } from '../../lib/promotions/destinations';
import { useStaff } from '../../providers/StaffContext';
import { TabHeader } from '../shell/TabHeader';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { SplitView } from '../ui/SplitView';
import { MemberRow } from './MemberRow';
import { MemberScreen } from './MemberScreen';
import { MemberSearchField } from './MemberSearchField';
import { NewMemberSheet } from './NewMemberSheet';

const ORDERS = ['lastVisit', 'newest'];

function openMemberImport() {
  router.push('/imports?kind=members');
}

function MembersHeader() {
  const { t } = useTranslation();
  const { can, chain } = useStaff();
  return (
    <TabHeader title={t('tabs.members')} eyebrow={chain.name}>
      {can('member.adjust') && <IconButton icon="upload" label={t('members.import')} onPress={openMemberImport} />}
      {can(PROMOTIONS_ACCESS) && (
        <IconButton icon="gift" label={t('promotions.title')} onPress={() => router.push('/promotions')} />
      )}
    </TabHeader>
  );
}

function MemberPane({ memberId }) {
  const { t } = useTranslation();
  if (memberId) return <MemberScreen key={memberId} memberId={memberId} isPane />;
  return (
    <Screen isTab>
      <EmptyState icon="credit-card" tone="neutral" title={t('members.choose')} message={t('members.chooseHint')} />
    </Screen>
  );
}

export function MembersScreen() {
  const { t } = useTranslation();
  const { can } = useStaff();
  const { isTablet } = useLayout();
  const [searchText, setSearchText] = useState('');
  const [order, setOrder] = useState(ORDERS[0]);
  const [selectedId, setSelectedId] = useState(null);
  const [isCreating, setIsCreating] = useState(false);
  const { members, isSearching } = useMemberSearch(searchText, order);
  const tiers = useTiers().data ?? [];

  function openMember({ id }) {
    if (isTablet) setSelectedId(id);
    else router.push(`/member/${id}`);
  }

  const footer = can('member.create') && (
    <Button flex={1} icon="user-plus" label={t('members.new')} onPress={() => setIsCreating(true)} />
  );
  return (
    <SplitView detail={isTablet && <MemberPane memberId={selectedId} />}>
      <Screen isTab scroll={false} header={<MembersHeader />} footer={footer}>
        <MemberSearchField value={searchText} onChangeText={setSearchText} onScan={openMember} />
        {!isSearching && (
          <ChipRow
            options={ORDERS.map((value) => ({ value, label: t(`members.orders.${value}`) }))}
            value={order}
            onChange={setOrder}
          />
        )}
        <ResourceList
          resource={members}
          isSearching={isSearching}
          empty={{
            icon: 'users',
            title: t('members.empty'),
            message: t('members.emptyHint'),
            action: can('member.adjust') && {
              label: t('members.import'),
              variant: 'secondary',
              onPress: openMemberImport,
            },
          }}
          renderItem={(member) => (
            <MemberRow
              member={member}
              tiers={tiers}
              isSelected={isTablet && member.id === selectedId}
              onPress={() => openMember(member)}
            />
          )}
        />
        {isCreating && (
          <NewMemberSheet searchText={searchText} onCreated={openMember} onClose={() => setIsCreating(false)} />
        )}
      </Screen>
    </SplitView>
  );
}
