import { useLocalSearchParams } from 'expo-router';
import { EditCouponScreen } from '../../../components/promotions/EditCouponScreen';
import { IssueCouponScreen } from '../../../components/promotions/IssueCouponScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function CouponEditorRoute() {
  const { couponId, memberIds, type, value } = useLocalSearchParams();
  return (
    <AccessGuard access="promotion.manage">
      {couponId ? (
        <EditCouponScreen couponId={couponId} />
      ) : (
        <IssueCouponScreen memberIds={memberIds ? memberIds.split(',') : []} type={type} value={value} />
      )}
    </AccessGuard>
  );
}
