import { getVoucherStage } from '../../domain/vouchers/voucher.js';
import { formatVoucherCode } from '../../domain/vouchers/voucherCode.js';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { STAGE_STYLES } from '../../lib/vouchers/voucherDisplay';
import { useStaff } from '../../providers/StaffContext';
import { ListRow } from '../ui/ListRow';

export function VoucherRow({ voucher, showsStore, onPress }) {
  const { t, formatMoney, formatDate } = useFormat();
  const { chainStores } = useStaff();
  const storeName = showsStore && chainStores.find(({ id }) => id === voucher.storeId).name;
  const stage = getVoucherStage(voucher);
  return (
    <ListRow
      {...STAGE_STYLES[stage]}
      title={formatVoucherCode(voucher.id)}
      subtitle={joinDetails([t(`platforms.${voucher.platform}`), formatDate(voucher.businessDate), storeName])}
      value={formatMoney(voucher.faceValue)}
      valueDetail={t(`vouchers.stages.${stage}`)}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
