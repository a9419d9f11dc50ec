import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

function getOffsetPath(chainId) {
  return path.join(os.tmpdir(), `baize-clock-${encodeURIComponent(chainId)}`);
}

/**
 * System time plus a per-chain offset, which tests set to move a chain through time. Offsets are temporary files: each
 * function has its own process, and a Firestore document would add a read that production does not make.
 */
export function createOffsetClock() {
  return {
    getTime(chainId) {
      const offsetPath = getOffsetPath(chainId);
      return Date.now() + (fs.existsSync(offsetPath) ? Number(fs.readFileSync(offsetPath, 'utf8')) : 0);
    },
    async setOffset(chainId, offsetMs) {
      // Renaming is atomic, so a concurrent call never reads a half-written offset.
      fs.writeFileSync(`${getOffsetPath(chainId)}.new`, String(offsetMs));
      fs.renameSync(`${getOffsetPath(chainId)}.new`, getOffsetPath(chainId));
    },
  };
}
