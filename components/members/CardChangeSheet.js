import { useState } from 'react';
import { isTopupSpent } from '../../domain/members/cardBalance.js';
import { ZERO_AMOUNT } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { formatCardChangeTitle } from '../../lib/members/history';
import { useStaff } from '../../providers/StaffContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { ValueRow } from '../ui/ValueRow';
import { RefundTopupSheet } from './RefundTopupSheet';

export function CardChangeSheet({ member, cardChange, onOpenBill, onClose }) {
  const format = useFormat();
  const { t, formatMessage, formatMoney, formatSignedMoney, formatInstantDate, formatTime } = format;
  const { can, store, chainStores } = useStaff();
  const [isRefunding, setIsRefunding] = useState(false);
  if (isRefunding) return <RefundTopupSheet topup={cardChange} onClose={onClose} />;

  const { type, amount, bonusAmount, balanceAfter, method, reason, byUserName, at, refundedAt } = cardChange;
  const { id: storeId, name: storeName, timezone } = chainStores.find(({ id }) => id === cardChange.storeId);
  const isOpenTopup = type === 'topup' && !refundedAt;
  const refundBlocker = isOpenTopup && getRefundBlocker();

  function getRefundBlocker() {
    if (!can('member.adjust')) return t('members.refund.managerOnly');
    if (isTopupSpent(member, cardChange)) return t('errors.TOPUP_SPENT');
    return storeId === store.id ? null : t('members.refund.otherStore', { name: storeName });
  }

  function handleOpenBill() {
    onClose();
    onOpenBill();
  }

  const footer = onOpenBill ? (
    <Button flex={1} variant="secondary" icon="file-text" label={t('members.viewBill')} onPress={handleOpenBill} />
  ) : (
    isOpenTopup &&
    !refundBlocker && (
      <Button flex={1} variant="danger" label={t('members.refund.title')} onPress={() => setIsRefunding(true)} />
    )
  );
  return (
    <Sheet
      title={formatCardChangeTitle(format, cardChange)}
      subtitle={`${formatInstantDate(at, 'long', timezone)} ${formatTime(at, timezone)}`}
      footer={footer}
      onClose={onClose}
    >
      <Card isSubtle>
        <ValueRow label={t('common.amount')} value={formatSignedMoney(amount)} isTotal />
        {bonusAmount !== ZERO_AMOUNT && (
          <ValueRow label={t('members.ofWhichBonus')} value={formatSignedMoney(bonusAmount)} />
        )}
        <ValueRow label={t('members.balanceAfter')} value={formatMoney(balanceAfter)} />
        {method && <ValueRow label={t('members.method')} value={t(`paymentMethods.${method}`)} />}
        <ValueRow label={t('common.store')} value={storeName} />
        <ValueRow label={t('members.handledBy')} value={byUserName} />
        {reason && <ValueRow label={t('common.reason')} value={reason} />}
      </Card>
      {refundedAt && <Banner tone="warning" message={formatMessage('members.refund.done', { refundedAt })} />}
      {refundBlocker && <Banner message={refundBlocker} />}
    </Sheet>
  );
}
