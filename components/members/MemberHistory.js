import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStore } from '../../domain/permissions.js';
import { useMemberHistory } from '../../hooks/members/useMemberHistory';
import { useToday } from '../../hooks/useNow';
import { getHistoryEmptyState } from '../../lib/members/history';
import { openCouponEditor } from '../../lib/promotions/destinations';
import { useStaff } from '../../providers/StaffContext';
import { CouponRow } from '../promotions/CouponRow';
import { ChipRow } from '../ui/ChipRow';
import { ResourceList } from '../ui/ResourceList';
import { CardChangeRow } from './CardChangeRow';
import { CardChangeSheet } from './CardChangeSheet';
import { VisitRow } from './VisitRow';

/** The member's card changes, visits or coupons. `children` scroll with the list, above it. */
export function MemberHistory({ member, children }) {
  const { t } = useTranslation();
  const { can, user, chainStores } = useStaff();
  const today = useToday();
  const [listName, setListName] = useState('cardChanges');
  const [openCardChange, setOpenCardChange] = useState(null);
  const { resource, openCouponCount } = useMemberHistory(member.id, listName);

  /** The action that opens the bill behind a visit or card change, or undefined if the user may not see it. */
  function getBillAction({ sessionId, storeId, businessDate }) {
    const canSeeDate = can('report.view') || (can('table.settle') && businessDate === today);
    if (!sessionId || !canSeeDate || !hasStore(user, storeId)) return undefined;
    return () => router.push({ pathname: `/bill/${sessionId}`, params: { storeId } });
  }

  const renderers = {
    cardChanges: (cardChange) => (
      <CardChangeRow cardChange={cardChange} stores={chainStores} onPress={() => setOpenCardChange(cardChange)} />
    ),
    visits: (visit) => <VisitRow visit={visit} stores={chainStores} onPress={getBillAction(visit)} />,
    coupons: (coupon) => (
      <CouponRow
        coupon={coupon}
        date={today}
        onPress={can('promotion.manage') ? () => openCouponEditor(coupon) : undefined}
      />
    ),
  };
  const options = Object.keys(renderers).map((value) => {
    const label = t(`members.lists.${value}.name`);
    return { value, label: value === 'coupons' && openCouponCount > 0 ? `${label} ${openCouponCount}` : label };
  });
  return (
    <>
      <ResourceList
        resource={resource}
        header={
          <>
            {children}
            <ChipRow options={options} value={listName} onChange={setListName} />
          </>
        }
        empty={getHistoryEmptyState(t, listName)}
        renderItem={renderers[listName]}
      />
      {openCardChange && (
        <CardChangeSheet
          member={member}
          cardChange={openCardChange}
          onOpenBill={getBillAction(openCardChange)}
          onClose={() => setOpenCardChange(null)}
        />
      )}
    </>
  );
}
