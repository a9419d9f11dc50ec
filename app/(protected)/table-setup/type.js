import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { TableTypeScreen } from '../../../components/tableSetup/TableTypeScreen';

export default function TableTypeRoute() {
  const { tableTypeId, ...proposedWindow } = useLocalSearchParams();
  return (
    <AccessGuard access="store.manage">
      <TableTypeScreen tableTypeId={tableTypeId} proposedWindow={proposedWindow} />
    </AccessGuard>
  );
}
