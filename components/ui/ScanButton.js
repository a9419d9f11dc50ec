import { useState } from 'react';
import { IconButton } from './IconButton';
import { ScanSheet } from './ScanSheet';

/** The trailing button of a field, which opens a ScanSheet with these props. */
export function ScanButton({ title, ...props }) {
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <IconButton icon="maximize" isPlain color="muted" label={title} onPress={() => setIsScanning(true)} />
      {isScanning && <ScanSheet title={title} onClose={() => setIsScanning(false)} {...props} />}
    </>
  );
}
