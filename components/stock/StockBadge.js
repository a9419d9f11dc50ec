import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

export const STATUS_TONES = { low: 'warning', out: 'danger', negative: 'danger' };

/** `status` is a result of `getStockStatus`, or 'inactive'. Goods in good supply have no badge. */
export function StockBadge({ status }) {
  const { t } = useTranslation();
  return status === 'ok' ? null : <Badge label={t(`stock.status.${status}`)} tone={STATUS_TONES[status]} />;
}
