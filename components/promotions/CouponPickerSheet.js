import { useTranslation } from 'react-i18next';
import { buildSessionCoupon, getCouponStatus } from '../../domain/promotions/coupon.js';
import { queryOpenCoupons } from '../../domain/queries/promotions.js';
import { useToday } from '../../hooks/useNow';
import { useCollection, usePagedCollection } from '../../hooks/useSubscription';
import { combineResources, mapResource } from '../../lib/resourceState';
import { ResourceList } from '../ui/ResourceList';
import { Sheet } from '../ui/Sheet';
import { CouponRow } from './CouponRow';

/** The member's coupons and those for anyone. It closes once `onSelect(coupon)` succeeds. */
export function CouponPickerSheet({ memberId, onSelect, onClose }) {
  const { t } = useTranslation();
  const date = useToday();
  const memberCoupons = useCollection(memberId ? queryOpenCoupons({ memberId, date }) : null);
  const publicCoupons = usePagedCollection(queryOpenCoupons({ memberId: null, date }));
  const coupons = mapResource(combineResources({ ...(memberId && { memberCoupons }), publicCoupons }), (lists) =>
    Object.values(lists)
      .flat()
      .filter((coupon) => getCouponStatus(coupon, date) === 'usable'),
  );

  async function handlePress(coupon) {
    await onSelect(buildSessionCoupon(coupon));
    onClose();
  }

  return (
    <Sheet title={t('promotions.chooseCoupon')} scroll={false} onClose={onClose}>
      <ResourceList
        resource={{ ...coupons, hasMore: publicCoupons.hasMore, loadMore: publicCoupons.loadMore }}
        empty={{
          icon: 'tag',
          title: t('promotions.noUsableCoupons'),
          message: t(memberId ? 'promotions.noUsableCouponsHint' : 'promotions.attachMemberHint'),
        }}
        renderItem={(coupon) => (
          <CouponRow coupon={coupon} date={date} showsHolder onPress={() => handlePress(coupon)} />
        )}
      />
    </Sheet>
  );
}
