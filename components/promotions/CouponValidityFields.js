import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { DateField } from '../form/DateField';

export function CouponValidityFields() {
  const { t } = useTranslation();
  return (
    <>
      <DateField name="validFrom" label={t('promotions.coupons.validFrom')} />
      <DateField name="validTo" label={t('promotions.coupons.validTo')} minDate={useFormField('validFrom').value} />
    </>
  );
}
