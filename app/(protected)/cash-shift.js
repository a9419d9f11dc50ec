import { CashShiftScreen } from '../../components/closing/CashShiftScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';
import { CASH_ACCESS } from '../../domain/closing/schemas.js';

export default function CashShiftRoute() {
  return (
    <AccessGuard access={CASH_ACCESS}>
      <CashShiftScreen />
    </AccessGuard>
  );
}
