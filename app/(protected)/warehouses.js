import { AccessGuard } from '../../components/shell/AccessGuard';
import { WarehousesScreen } from '../../components/stock/WarehousesScreen';

export default function WarehousesRoute() {
  return (
    <AccessGuard access="stock.manage">
      <WarehousesScreen />
    </AccessGuard>
  );
}
