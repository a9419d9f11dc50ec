import { useState } from 'react';
import { IMPORT_KINDS } from '../../domain/imports/importKinds.js';
import { useCommand } from '../../hooks/useCommand';
import { IMPORT_TIMEOUT_MS } from '../../lib/imports/importDisplay';
import { useStaff } from '../../providers/StaffContext';
import { ImportColumnsScreen } from './ImportColumnsScreen';
import { ImportFileScreen } from './ImportFileScreen';

/** Choosing a file, then its columns and preview. A confirmed import continues on its own route. */
export function ImportsScreen({ initialKind }) {
  const { can, store } = useStaff();
  const kinds = Object.keys(IMPORT_KINDS).filter((kind) => can(IMPORT_KINDS[kind].access));
  const [kind, setKind] = useState(kinds.includes(initialKind) ? initialKind : kinds[0]);
  const [upload, setUpload] = useState(null);
  const uploadImport = useCommand('uploadImport', { timeoutMs: IMPORT_TIMEOUT_MS });

  async function uploadFile(file, encoding) {
    setUpload({ ...(await uploadImport({ storeId: store.id, kind, ...file, encoding })), file });
  }

  if (!upload) return <ImportFileScreen kinds={kinds} kind={kind} onKindChange={setKind} onFile={uploadFile} />;
  return (
    <ImportColumnsScreen
      key={upload.importId}
      upload={upload}
      onEncodingChange={(encoding) => uploadFile(upload.file, encoding)}
      onClose={() => setUpload(null)}
    />
  );
}
