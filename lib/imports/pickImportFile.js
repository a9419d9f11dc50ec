import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { assertFileSize } from '../../domain/imports/importKinds.js';

// A browser reads the file while picking it, and gives a data URL.
function readBase64({ uri, base64 }) {
  return Platform.OS === 'web' ? (base64.split(',')[1] ?? '') : new File(uri).base64();
}

/**
 * Resolves to `{ fileName, contentBase64 }`, or to null if the user cancels. Any type can be picked, because Android
 * apps label CSV files with many MIME types; the server reads the format from the content.
 */
export async function pickImportFile() {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: true });
  if (canceled) return null;
  const [asset] = assets;
  assertFileSize(asset.size ?? 0);
  return { fileName: asset.name, contentBase64: await readBase64(asset) };
}
