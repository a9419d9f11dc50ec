import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getStoreDate } from '../../domain/time.js';
import { useClockValue } from '../../hooks/useNow';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { getHistoryEmptyState } from '../../lib/members/history';
import { useMembership } from '../../providers/MembershipContext';
import { CardChangeRow } from '../members/CardChangeRow';
import { MemberCard } from '../members/MemberCard';
import { VisitRow } from '../members/VisitRow';
import { CouponRow } from '../promotions/CouponRow';
import { ChipRow } from '../ui/ChipRow';
import { ResourceList } from '../ui/ResourceList';
import { ResourceView } from '../ui/ResourceView';

const QUERY_BY_LIST = { cardChanges: 'listOwnCardChanges', visits: 'listOwnVisits', coupons: 'listOwnCoupons' };

export function OwnCardPage() {
  const { t } = useTranslation();
  const { chainId, member, tiers, stores, homeStore, resource } = useMembership();
  const today = useClockValue((now) => getStoreDate(homeStore, now));
  const [listName, setListName] = useState('cardChanges');
  const list = usePagedServerQuery(QUERY_BY_LIST[listName], { chainId });
  const renderers = {
    cardChanges: (cardChange) => <CardChangeRow cardChange={cardChange} stores={stores} />,
    visits: (visit) => <VisitRow visit={visit} stores={stores} />,
    coupons: (coupon) => <CouponRow coupon={coupon} date={today} />,
  };
  const card = <MemberCard member={member} tiers={tiers} />;
  const header = (
    <>
      {/* A list with data says how old the page is; without one, the card does. */}
      {list.data ? card : <ResourceView resource={resource}>{() => card}</ResourceView>}
      <ChipRow
        options={Object.keys(QUERY_BY_LIST).map((value) => ({ value, label: t(`members.lists.${value}.name`) }))}
        value={listName}
        onChange={setListName}
      />
    </>
  );
  return (
    <ResourceList
      resource={{ ...list, retry: () => Promise.all([list.retry(), resource.retry()]) }}
      header={header}
      empty={getHistoryEmptyState(t, listName)}
      renderItem={renderers[listName]}
    />
  );
}
