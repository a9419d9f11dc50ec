import { AccessGuard } from '../../components/shell/AccessGuard';
import { CategoriesScreen } from '../../components/stock/CategoriesScreen';

export default function CategoriesRoute() {
  return (
    <AccessGuard access="stock.manage">
      <CategoriesScreen />
    </AccessGuard>
  );
}
