import { useLocalSearchParams } from 'expo-router';
import { BillScreen } from '../../../components/bills/BillScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { BILL_ACCESS } from '../../../domain/checkout/billAccess.js';
import { useStaff } from '../../../providers/StaffContext';

export default function BillRoute() {
  const { store } = useStaff();
  const { sessionId, storeId = store.id, isNew } = useLocalSearchParams();
  return (
    <AccessGuard access={BILL_ACCESS}>
      <BillScreen storeId={storeId} sessionId={sessionId} isNew={isNew === 'true'} />
    </AccessGuard>
  );
}
