import { AccessGuard } from '../../components/shell/AccessGuard';
import { StockHistoryScreen } from '../../components/stock/StockHistoryScreen';

export default function StockHistoryRoute() {
  return (
    <AccessGuard access={['stock.view', 'stock.manage']}>
      <StockHistoryScreen />
    </AccessGuard>
  );
}
