import { strToU8, Zip, ZipDeflate } from 'fflate';

function joinChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Resolves to the bytes of a ZIP file with `chain.json` and a JSON Lines file for each collection. Each page from
 * `loadPage({ collectionName, cursor })` is compressed on arrival, so only compressed data accumulates.
 */
export async function buildExportArchive({ chain, collectionNames, loadPage, onProgress }) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  function addFile(fileName) {
    const file = new ZipDeflate(fileName);
    zip.add(file);
    return file;
  }

  addFile('chain.json').push(strToU8(JSON.stringify(chain, null, 2)), true);
  let recordCount = 0;
  for (const [index, collectionName] of collectionNames.entries()) {
    const file = addFile(`${collectionName}.jsonl`);
    let cursor = null;
    do {
      const page = await loadPage({ collectionName, cursor });
      cursor = page.nextCursor;
      file.push(strToU8(page.jsonLines), cursor === null);
      recordCount += page.recordCount;
      onProgress({ fraction: (cursor ? index : index + 1) / collectionNames.length, recordCount });
    } while (cursor);
  }
  zip.end();
  return joinChunks(chunks);
}
