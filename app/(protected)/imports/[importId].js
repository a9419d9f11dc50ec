import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { ImportJobScreen } from '../../../components/imports/ImportJobScreen';
import { IMPORT_ACCESS } from '../../../domain/imports/importKinds.js';

export default function ImportJobRoute() {
  const { importId, confirmed } = useLocalSearchParams();
  return (
    <AccessGuard access={IMPORT_ACCESS}>
      <ImportJobScreen importId={importId} isJustConfirmed={confirmed === 'true'} />
    </AccessGuard>
  );
}
