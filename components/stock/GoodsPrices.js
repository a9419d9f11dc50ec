import { isPositiveAmount, scaleAmount, subtractAmount } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { useServerQuery } from '../../hooks/useServerQuery';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useStaff } from '../../providers/StaffContext';
import { Card } from '../ui/Card';
import { ValueRow } from '../ui/ValueRow';

export function GoodsPrices({ goods: { id, price, memberPrice, barcode } }) {
  const { t, formatMoney, formatPercent } = useFormat();
  const canManage = useStaff().can('stock.manage');
  const cost = useServerQuery('getGoodsCosts', canManage ? { goodsIds: [id] } : null).data?.costsByGoodsId[id];
  const margin = cost && subtractAmount(price, cost);
  return (
    <Card>
      <ValueRow label={t('stock.price')} value={formatMoney(price)} />
      {memberPrice && <ValueRow label={t('stock.memberPrice')} value={formatMoney(memberPrice)} />}
      {cost && <ValueRow label={t('stock.cost')} value={formatMoney(cost)} />}
      {cost && isPositiveAmount(price) && (
        <ValueRow
          label={t('stock.margin')}
          value={joinDetails([formatMoney(margin), formatPercent(Math.round(scaleAmount(margin, 100, price)))])}
        />
      )}
      {barcode && <ValueRow label={t('stock.barcode')} value={barcode} />}
    </Card>
  );
}
