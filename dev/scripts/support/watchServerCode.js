import fs from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './processes.js';

const FUNCTIONS_ENTRY = path.join(ROOT_DIRECTORY, 'dev/functions/index.js');
const POLL_INTERVAL_MS = 1000;

function getLatestChangeTime() {
  const filePaths = ['server', 'domain', 'dev/server', 'dev/fakes'].flatMap((directory) =>
    fs
      .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .map((name) => path.join(ROOT_DIRECTORY, directory, name)),
  );
  return Math.max(...filePaths.map((filePath) => fs.statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0));
}

/** The emulator watches only dev/functions, so a change to the code that it imports touches its entry. */
export function watchServerCode() {
  let loadedChangeTime = getLatestChangeTime();
  setInterval(() => {
    const changeTime = getLatestChangeTime();
    if (changeTime === loadedChangeTime) return;
    loadedChangeTime = changeTime;
    fs.utimesSync(FUNCTIONS_ENTRY, new Date(), new Date());
  }, POLL_INTERVAL_MS).unref();
}
