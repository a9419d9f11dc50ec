import { useState } from 'react';
import { formatVoucherCode } from '../../domain/vouchers/voucherCode.js';
import { useCommand } from '../../hooks/useCommand';
import { useFormat } from '../../hooks/useFormat';
import { useStaff } from '../../providers/StaffContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function CounterEntrySheet({ code, deals, onVoucher, onBack, onClose }) {
  const { t, formatMoney } = useFormat();
  const { store } = useStaff();
  const recordCounterVoucher = useCommand('recordCounterVoucher');
  const [dealId, setDealId] = useState(null);

  async function handleRecord() {
    await onVoucher(await recordCounterVoucher({ storeId: store.id, code, dealId }));
    onClose();
  }

  const footer = (
    <>
      <Button flex={1} variant="secondary" label={t('vouchers.tryAnotherCode')} onPress={onBack} />
      <Button flex={1} label={t('vouchers.recordAndUse')} disabled={!dealId} onPress={handleRecord} />
    </>
  );
  return (
    <Sheet title={t('vouchers.scanTitle')} subtitle={formatVoucherCode(code)} footer={footer} onClose={onClose}>
      <Banner tone="warning" message={t('errors.VOUCHER_UNKNOWN')} />
      <Text color="muted">{t('vouchers.counterEntryHint')}</Text>
      <RowGroup>
        {deals.map(({ id, name, platform, faceValue }) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === dealId}
            leading={
              <Icon name={id === dealId ? 'check-circle' : 'circle'} color={id === dealId ? 'accent' : 'muted'} />
            }
            title={name}
            subtitle={t(`platforms.${platform}`)}
            value={formatMoney(faceValue)}
            hasChevron={false}
            onPress={() => setDealId(id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
