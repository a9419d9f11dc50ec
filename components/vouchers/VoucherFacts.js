import { getVoucherStage } from '../../domain/vouchers/voucher.js';
import { useFormat } from '../../hooks/useFormat';
import { STAGE_STYLES } from '../../lib/vouchers/voucherDisplay';
import { useStaff } from '../../providers/StaffContext';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

export function VoucherFacts({ voucher }) {
  const { t, formatMoney, formatDateTime } = useFormat();
  const store = useStaff().chainStores.find(({ id }) => id === voucher.storeId);
  const stage = getVoucherStage(voucher);
  const formatInstant = (timestampMs) => timestampMs && formatDateTime(timestampMs, store.timezone);
  const facts = [
    [t('vouchers.settleValue'), formatMoney(voucher.settleValue)],
    [t('vouchers.deal'), voucher.dealName],
    [t('common.store'), store.name],
    [t('vouchers.addedAt'), formatInstant(voucher.createdAt)],
    [t('vouchers.stages.redeemed'), formatInstant(voucher.redeemedAt)],
    [t('vouchers.stages.paid'), formatInstant(voucher.settledAt)],
    [t('vouchers.amountReceived'), voucher.paidAmount && formatMoney(voucher.paidAmount)],
    [t('vouchers.stages.refunded'), stage === 'refunded' && formatInstant(voucher.statusAt)],
    [t('common.reason'), voucher.refundReason],
  ];
  return (
    <>
      <Card isSubtle gap="xxs">
        <Text variant="meta" color="muted">
          {t('vouchers.faceValue')}
        </Text>
        <Text variant="figure" fit>
          {formatMoney(voucher.faceValue)}
        </Text>
        <Row wrap>
          <Badge label={t(`vouchers.stages.${stage}`)} {...STAGE_STYLES[stage]} />
          {voucher.packageId && <Badge label={t('vouchers.tableTime')} tone="held" />}
          {voucher.isCounterEntry && <Badge label={t('vouchers.enteredAtCounter')} tone="warning" />}
        </Row>
      </Card>
      <Card>
        {facts.map(([label, value]) => (value ? <ValueRow key={label} label={label} value={value} /> : null))}
      </Card>
    </>
  );
}
