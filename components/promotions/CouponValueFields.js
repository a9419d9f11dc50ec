import { useTranslation } from 'react-i18next';
import { COUPON_TYPES } from '../../domain/promotions/coupon.js';
import { useFormField } from '../../hooks/useFormField';
import { AmountField } from '../form/AmountField';
import { TextField } from '../form/TextField';
import { SegmentedControl } from '../ui/SegmentedControl';

/** The `name`, `type` and `value` of a coupon or a point reward. */
export function CouponValueFields() {
  const { t } = useTranslation();
  const { value: type, setValue: setType } = useFormField('type');
  return (
    <>
      <TextField name="name" label={t('common.name')} hint={t('promotions.coupons.nameHint')} />
      <SegmentedControl
        options={COUPON_TYPES.map((value) => ({ value, label: t(`promotions.coupons.types.${value}`) }))}
        value={type}
        onChange={setType}
      />
      {type === 'percent' ? (
        <TextField name="value" label={t('promotions.coupons.percentage')} inputMode="decimal" placeholder="10" />
      ) : (
        <AmountField name="value" label={t('common.amount')} />
      )}
    </>
  );
}
