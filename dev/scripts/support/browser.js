import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { chromium } from 'playwright-core';
import sirv from 'sirv';
import { DEMO_STORE_NAMES } from '../../demo/demoStaff.js';
import { exportApp } from './exportApp.js';
import { ROOT_DIRECTORY, SetupError } from './processes.js';

const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-first-run',
  '--disable-quic',
];
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function launchChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => fs.existsSync(candidate));
  if (!executablePath) throw new SetupError('Chromium is not on PATH; install it or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: CHROMIUM_FLAGS });
}

/** A user with several stores meets the store picker first. */
async function chooseFirstStore(page) {
  if ((await page.getByTestId('store-picker').count()) === 0) return;
  for (const storeName of Object.values(DEMO_STORE_NAMES)) {
    const storeButton = page.getByRole('button', { name: storeName });
    if ((await storeButton.count()) > 0) {
      await storeButton.first().click();
      await page.getByRole('tablist').waitFor();
      return;
    }
  }
}

export function buildBrowserApp() {
  return exportApp({ projectDirectory: 'dev', outputName: 'web', cliArguments: ['--platform', 'web', '--no-minify'] });
}

/** Serves the build of `buildBrowserApp` on loopback and starts Chromium. */
export async function startBrowserApp({ ports }) {
  const server = createServer(sirv(path.join(ROOT_DIRECTORY, 'dev/dist/web'), { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const baseURL = `http://127.0.0.1:${server.address().port}`;
  const browser = await launchChromium();

  const storageStatesByLogin = new Map();

  async function createPage(contextOptions, settings) {
    const context = await browser.newContext({ baseURL, ...contextOptions });
    await context.addInitScript((value) => (globalThis.baizeBrowserSettings = value), { ports, ...settings });
    const page = await context.newPage();
    page.on('pageerror', (error) => console.error(`page error: ${error.stack}`));
    return page;
  }

  /** Signs in once and returns the browser storage that keeps the user signed in. */
  async function loadSignedInStorage(loginEmail, choosesStore) {
    const page = await createPage({}, { loginEmail });
    await page.goto('/');
    await page.getByTestId('signed-in').waitFor();
    if (choosesStore) await chooseFirstStore(page);
    const storageState = await page.context().storageState();
    await page.context().close();
    return storageState;
  }

  return {
    /** A page with its own storage, signed in as `loginEmail` when that is given. `beforeLoad` receives the page. */
    async openPage({ loginEmail, route = '/', choosesStore = true, beforeLoad, ...contextOptions }) {
      const loginKey = `${loginEmail} ${choosesStore}`;
      if (loginEmail && !storageStatesByLogin.has(loginKey)) {
        storageStatesByLogin.set(loginKey, await loadSignedInStorage(loginEmail, choosesStore));
      }
      const page = await createPage({ storageState: storageStatesByLogin.get(loginKey), ...contextOptions });
      await beforeLoad?.(page);
      await page.goto(route);
      return page;
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
