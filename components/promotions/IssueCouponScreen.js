import { useTranslation } from 'react-i18next';
import { COUPON_TYPES } from '../../domain/promotions/coupon.js';
import { issueCouponsSchema } from '../../domain/promotions/schemas.js';
import { addDays } from '../../domain/time.js';
import { useToday } from '../../hooks/useNow';
import { useSaveForm } from '../../hooks/useSaveForm';
import { goBack } from '../../lib/navigation';
import { useStaff } from '../../providers/StaffContext';
import { FormScreen } from '../form/FormScreen';
import { CouponValidityFields } from './CouponValidityFields';
import { CouponValueFields } from './CouponValueFields';
import { RecipientsField } from './RecipientsField';

const DEFAULT_VALID_DAY_COUNT = 30;

export function IssueCouponScreen({ memberIds, type, value = '' }) {
  const { t } = useTranslation();
  const { store } = useStaff();
  const today = useToday();
  const form = useSaveForm({
    commandName: 'issueCoupons',
    schema: issueCouponsSchema,
    input: { storeId: store.id },
    initialValues: {
      name: '',
      type: COUPON_TYPES.includes(type) ? type : 'amount',
      value,
      validFrom: today,
      validTo: addDays(today, DEFAULT_VALID_DAY_COUNT - 1),
      memberIds,
    },
    successMessage: ({ couponIds }) => t('promotions.coupons.issued', { count: couponIds.length }),
    onClose: goBack,
  });
  return (
    <FormScreen
      form={form}
      title={t('promotions.coupons.add')}
      subtitle={t('promotions.coupons.hint')}
      submitLabel={t('promotions.coupons.issue', { count: Math.max(form.values.memberIds.length, 1) })}
    >
      <CouponValueFields />
      <CouponValidityFields />
      <RecipientsField />
    </FormScreen>
  );
}
