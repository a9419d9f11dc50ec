import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { ImportsScreen } from '../../../components/imports/ImportsScreen';
import { IMPORT_ACCESS } from '../../../domain/imports/importKinds.js';

export default function ImportsRoute() {
  const { kind } = useLocalSearchParams();
  return (
    <AccessGuard access={IMPORT_ACCESS}>
      <ImportsScreen initialKind={kind} />
    </AccessGuard>
  );
}
