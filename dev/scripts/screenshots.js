// Usage: npm run screenshots -- [name prefix ...] [--language zh] [--width 320] [--no-build] [--reseed]
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { DEMO_STAFF } from '../demo/demoStaff.js';
import { seedDemoChain } from '../demo/seedDemoChain.js';
import { loadDemoChain } from '../demo/loadDemoChain.js';
import { buildBrowserApp, startBrowserApp } from './support/browser.js';
import { ROOT_DIRECTORY, runScript } from './support/processes.js';
import { runWithEmulators } from './support/testEmulators.js';

const SCENES_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/scenes');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const ANIMATION_MS = 400;
const OPTIONS = {
  language: { type: 'string', default: 'en' },
  width: { type: 'string', default: '390' },
  'no-build': { type: 'boolean' },
  reseed: { type: 'boolean' },
};

/**
 * Each file in dev/scenes/ exports `scenes`, an array of `{ name, login, route, prepare, width, isLoading, choosesStore }`.
 * `login` is a key of DEMO_STAFF; it and `route` may be an async function of the demo chain, where `login` returns an
 * e-mail address. `prepare(page, demo)` drives the English screen into the state to capture.
 */
async function loadScenes(prefixes) {
  const modules = await Promise.all(
    fs.readdirSync(SCENES_DIRECTORY).map((name) => import(pathToFileURL(path.join(SCENES_DIRECTORY, name)))),
  );
  return modules
    .flatMap(({ scenes }) => scenes)
    .filter(({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)));
}

async function waitForContent(page) {
  await page.waitForTimeout(ANIMATION_MS);
  await page.waitForFunction(
    () => document.body.innerText !== '' && !document.querySelector('[data-testid="loading"]'),
  );
}

async function captureScene(app, demo, scene, { language, width }) {
  const viewportWidth = scene.width ?? Number(width);
  const page = await app.openPage({
    loginEmail: typeof scene.login === 'function' ? await scene.login(demo) : DEMO_STAFF[scene.login]?.email,
    route: typeof scene.route === 'function' ? await scene.route(demo) : scene.route,
    choosesStore: scene.choosesStore,
    viewport: { width: viewportWidth, height: 844 },
  });
  try {
    await waitForContent(page);
    await scene.prepare?.(page, demo);
    if (!scene.isLoading) await waitForContent(page);
    await page.evaluate((languageTag) => {
      Object.defineProperty(navigator, 'languages', { value: [languageTag] });
      Object.defineProperty(navigator, 'language', { value: languageTag });
      window.dispatchEvent(new Event('languagechange'));
    }, language);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${language}-${width}`, `${scene.name}.${colorScheme}.png`),
      });
    }
  } catch (error) {
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'failed', `${scene.name}.png`) });
    throw error;
  } finally {
    await page.context().close();
  }
}

await runScript(async () => {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: OPTIONS });
  await runWithEmulators(async (ports) => {
    await seedDemoChain({ shouldReplace: values.reseed });
    const demo = await loadDemoChain();
    if (!values['no-build']) await buildBrowserApp();
    const app = await startBrowserApp({ ports });
    for (const scene of await loadScenes(positionals)) {
      try {
        await captureScene(app, demo, scene, values);
        console.log(`captured ${scene.name}`);
      } catch (error) {
        console.error(`failed ${scene.name}: ${error.message}`);
        process.exitCode = 1;
      }
    }
    await app.close();
  });
});
