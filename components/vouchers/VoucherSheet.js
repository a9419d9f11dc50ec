import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckVoucher } from '../../hooks/vouchers/useCheckVoucher';
import { useDeals } from '../../hooks/vouchers/useDeals';
import { ScanSheet } from '../ui/ScanSheet';
import { CounterEntrySheet } from './CounterEntrySheet';

/**
 * Takes a scanned or typed code and calls `onVoucher({ code, platform, faceValue, packageId, dealName })`, whose error
 * it shows. An unknown code can be recorded against a saved deal. Nothing is redeemed here.
 */
export function VoucherSheet({ onVoucher, onClose }) {
  const { t } = useTranslation();
  const checkVoucher = useCheckVoucher();
  const deals = useDeals().data ?? [];
  const [unknownCode, setUnknownCode] = useState(null);

  async function handleCode(text) {
    try {
      await onVoucher(await checkVoucher(text));
    } catch (error) {
      setUnknownCode(error.reason === 'VOUCHER_UNKNOWN' ? error.values.code : null);
      throw error;
    }
  }

  if (unknownCode && deals.length > 0) {
    return (
      <CounterEntrySheet
        code={unknownCode}
        deals={deals}
        onVoucher={onVoucher}
        onBack={() => setUnknownCode(null)}
        onClose={onClose}
      />
    );
  }
  return <ScanSheet title={t('vouchers.scanTitle')} label={t('vouchers.code')} onCode={handleCode} onClose={onClose} />;
}
