import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateCouponSchema } from '../../domain/promotions/schemas.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useDocument } from '../../hooks/useSubscription';
import { sizes } from '../../lib/design/tokens';
import { goBack } from '../../lib/navigation';
import { useStaff } from '../../providers/StaffContext';
import { FormScreen } from '../form/FormScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ResourceScreen } from '../ui/ResourceScreen';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { CouponRow } from './CouponRow';
import { CouponValidityFields } from './CouponValidityFields';
import { CouponValueFields } from './CouponValueFields';

function CouponForm({ coupon: { id: couponId, name, type, value, validFrom, validTo, memberName } }) {
  const { t } = useTranslation();
  const { store } = useStaff();
  const { showSuccess } = useFeedback();
  const cancelCoupon = useCommand('cancelCoupon');
  const [isCancelling, setIsCancelling] = useState(false);
  const input = { storeId: store.id, couponId };
  const form = useSaveForm({
    commandName: 'updateCoupon',
    schema: updateCouponSchema,
    input,
    initialValues: { name, type, value, validFrom, validTo },
    onClose: goBack,
  });

  async function handleCancelCoupon() {
    await cancelCoupon(input);
    showSuccess(t('promotions.coupons.cancelled'));
  }

  return (
    <FormScreen form={form} title={t('promotions.coupons.edit')} subtitle={memberName ?? t('promotions.anyone')}>
      <CouponValueFields />
      <CouponValidityFields />
      <Button variant="danger" label={t('promotions.coupons.cancel')} onPress={() => setIsCancelling(true)} />
      {isCancelling && (
        <ConfirmSheet
          title={t('promotions.coupons.cancel')}
          message={t('promotions.coupons.cancelMessage', { name })}
          confirmLabel={t('promotions.coupons.cancel')}
          cancelLabel={t('promotions.coupons.keep')}
          isDestructive
          onConfirm={handleCancelCoupon}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </FormScreen>
  );
}

function ClosedCoupon({ coupon }) {
  const { t, formatMessage } = useFormat();
  const message = coupon.used
    ? formatMessage('promotions.coupons.usedOn', { usedAt: coupon.usedAt })
    : t('errors.COUPON_CANCELLED');
  return (
    <Screen maxWidth={sizes.formWidth} header={<ScreenHeader title={t('members.actions.coupon')} />}>
      <RowGroup>
        <CouponRow coupon={coupon} date={useToday()} showsHolder />
      </RowGroup>
      <Banner message={message} />
    </Screen>
  );
}

export function EditCouponScreen({ couponId }) {
  const { t } = useTranslation();
  return (
    <ResourceScreen title={t('promotions.coupons.edit')} resource={useDocument(`coupons/${couponId}`)}>
      {(coupon) => (coupon.used || !coupon.active ? <ClosedCoupon coupon={coupon} /> : <CouponForm coupon={coupon} />)}
    </ResourceScreen>
  );
}
