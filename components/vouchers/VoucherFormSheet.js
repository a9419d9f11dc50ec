import { useTranslation } from 'react-i18next';
import { queryDeals } from '../../domain/queries/vouchers.js';
import { PLATFORMS } from '../../domain/vouchers/platforms.js';
import { voucherSchema } from '../../domain/vouchers/schemas.js';
import { formatVoucherCode, parseVoucherCode } from '../../domain/vouchers/voucherCode.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useCollection } from '../../hooks/useSubscription';
import { FormSheet } from '../form/FormSheet';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { ScanButton } from '../ui/ScanButton';
import { VoucherStoreField } from './VoucherStoreField';
import { VoucherTermFields } from './VoucherTermFields';

const BLANK_VOUCHER = { code: '', dealId: null, platform: PLATFORMS[0], faceValue: '', settleValue: '' };

/** Adds a voucher, or corrects the unused `voucher`. */
export function VoucherFormSheet({ storeId, voucher, onClose }) {
  const { t } = useTranslation();
  const { code, dealId, platform, faceValue, settleValue } = voucher ?? BLANK_VOUCHER;
  const deals = useCollection(queryDeals()).data?.filter(({ id, active }) => active || id === dealId) ?? [];
  const form = useSaveForm({
    commandName: voucher ? 'correctVoucher' : 'addVoucher',
    schema: voucherSchema,
    initialValues: { storeId, code, dealId, platform, faceValue, settleValue },
    onClose,
  });

  function copyDealTerms(selectedDealId) {
    const deal = deals.find(({ id }) => id === selectedDealId);
    if (!deal) return;
    form.setValues((values) => ({
      ...values,
      platform: deal.platform,
      faceValue: deal.faceValue,
      settleValue: deal.settleValue,
    }));
  }

  const dealOptions = deals.map((deal) => ({
    value: deal.id,
    label: deal.name,
    detail: t(`platforms.${deal.platform}`),
  }));
  return (
    <FormSheet form={form} title={voucher ? formatVoucherCode(code) : t('vouchers.add')} onClose={onClose}>
      {!voucher && <VoucherStoreField />}
      {!voucher && (
        <TextField
          name="code"
          label={t('vouchers.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          trailing={
            <ScanButton
              title={t('vouchers.scan')}
              label={t('vouchers.code')}
              onCode={(text) => form.setFieldValue('code', parseVoucherCode(text))}
            />
          }
        />
      )}
      {deals.length > 0 && (
        <SelectField
          name="dealId"
          label={t('vouchers.deal')}
          options={[{ value: null, label: t('vouchers.noDeal') }, ...dealOptions]}
          onChange={copyDealTerms}
        />
      )}
      <VoucherTermFields />
    </FormSheet>
  );
}
