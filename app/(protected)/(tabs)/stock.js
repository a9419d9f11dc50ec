import { AccessGuard } from '../../../components/shell/AccessGuard';
import { StockScreen } from '../../../components/stock/StockScreen';

export default function StockRoute() {
  return (
    <AccessGuard access="stock.view">
      <StockScreen />
    </AccessGuard>
  );
}
