import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { readClockSetting } from '../fakes/readClockSetting.js';

function getSettingPath(chainId) {
  return path.join(os.tmpdir(), `baize-clock-${encodeURIComponent(chainId)}`);
}

/**
 * System time, unless a test has given the chain a setting for `readClockSetting`. Settings are temporary files: each
 * function has its own process, and a Firestore document would add a read that production does not make.
 */
export function createChainClock() {
  return {
    getTime(chainId) {
      const settingPath = getSettingPath(chainId);
      return fs.existsSync(settingPath)
        ? readClockSetting(JSON.parse(fs.readFileSync(settingPath, 'utf8')))
        : Date.now();
    },
    saveSetting(chainId, setting) {
      // Renaming is atomic, so a concurrent call never reads a half-written setting.
      fs.writeFileSync(`${getSettingPath(chainId)}.new`, JSON.stringify(setting));
      fs.renameSync(`${getSettingPath(chainId)}.new`, getSettingPath(chainId));
    },
  };
}
