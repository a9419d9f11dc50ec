import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isReceivable } from '../../domain/vouchers/voucher.js';
import { formatVoucherCode } from '../../domain/vouchers/voucherCode.js';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Sheet } from '../ui/Sheet';
import { RefundVoucherSheet } from './RefundVoucherSheet';
import { VoucherFacts } from './VoucherFacts';
import { VoucherFormSheet } from './VoucherFormSheet';
import { VoucherPayoutSheet } from './VoucherPayoutSheet';

/** One voucher and what can be done with it, as a sheet or, with `isPane`, beside the list. */
export function VoucherDetail({ voucher, isPane, onClose }) {
  const { t } = useTranslation();
  const { can } = useStaff();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const heading = { title: formatVoucherCode(voucher.id), subtitle: t(`platforms.${voucher.platform}`) };

  function openBill() {
    onClose();
    router.push({ pathname: `/bill/${voucher.sessionId}`, params: { storeId: voucher.storeId } });
  }

  const isUnused = voucher.status === 'unused';
  const actions = [
    isUnused && { label: t('common.edit'), variant: 'secondary', onPress: () => setSheetName('edit') },
    isUnused && { label: t('vouchers.markRefunded'), variant: 'danger', onPress: () => setSheetName('refund') },
    voucher.sessionId &&
      can('report.view') && { label: t('vouchers.seeBill'), variant: 'secondary', onPress: openBill },
    isReceivable(voucher) && { label: t('vouchers.markPaid'), onPress: () => setSheetName('payout') },
  ].filter(Boolean);
  const footer = actions.length > 0 && actions.map((action) => <Button key={action.label} flex={1} {...action} />);
  const content = (
    <>
      <VoucherFacts voucher={voucher} />
      {sheetName === 'edit' && <VoucherFormSheet storeId={voucher.storeId} voucher={voucher} onClose={closeSheet} />}
      {sheetName === 'refund' && <RefundVoucherSheet voucher={voucher} onClose={closeSheet} />}
      {sheetName === 'payout' && <VoucherPayoutSheet voucher={voucher} onClose={closeSheet} />}
    </>
  );

  if (!isPane) {
    return (
      <Sheet {...heading} footer={footer} onClose={onClose}>
        {content}
      </Sheet>
    );
  }
  const header = (
    <ScreenHeader {...heading} onBack={null}>
      <IconButton icon="x" label={t('common.close')} onPress={onClose} />
    </ScreenHeader>
  );
  return (
    <Screen header={header} footer={footer}>
      {content}
    </Screen>
  );
}
