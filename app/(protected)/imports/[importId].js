import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { ImportProgressScreen } from '../../../components/imports/ImportProgressScreen';
import { IMPORT_ACCESS } from '../../../domain/imports/importKinds.js';

export default function ImportProgressRoute() {
  const { importId } = useLocalSearchParams();
  return (
    <AccessGuard access={IMPORT_ACCESS}>
      <ImportProgressScreen importId={importId} />
    </AccessGuard>
  );
}
