import { useState } from 'react';
import { IMPORT_KINDS } from '../../domain/imports/importKinds.js';
import { useStaff } from '../../providers/StaffContext';
import { ImportColumnsScreen } from './ImportColumnsScreen';
import { ImportFileScreen } from './ImportFileScreen';

/** Choosing a file, then its columns and preview. A confirmed import continues on its own route. */
export function ImportsScreen({ initialKind }) {
  const { can } = useStaff();
  const kinds = Object.keys(IMPORT_KINDS).filter((kind) => can(IMPORT_KINDS[kind].access));
  const [kind, setKind] = useState(kinds.includes(initialKind) ? initialKind : kinds[0]);
  const [upload, setUpload] = useState(null);
  if (upload) return <ImportColumnsScreen upload={upload} onClose={() => setUpload(null)} />;
  return <ImportFileScreen kinds={kinds} kind={kind} onKindChange={setKind} onUploaded={setUpload} />;
}
