// Usage: npm run screenshots -- [name prefix ...] [--state loading|error|offline] [--no-build] [--reseed]
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { DEMO_STAFF } from '../demo/demoStaff.js';
import { loadDemoChain } from '../demo/loadDemoChain.js';
import { seedDemoChain } from '../demo/seedDemoChain.js';
import { buildBrowserApp, startBrowserApp } from './support/browser.js';
import { captureVariants } from './support/captureVariants.js';
import { createNetworkFault, NETWORK_STATES } from './support/networkFaults.js';
import { ROOT_DIRECTORY, runScript, SetupError } from './support/processes.js';
import { runWithEmulators } from './support/testEmulators.js';

const SCENES_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/scenes');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const ANIMATION_MS = 400;
const OPTIONS = { state: { type: 'string' }, 'no-build': { type: 'boolean' }, reseed: { type: 'boolean' } };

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

/** The scenes that only open a route, each under the network fault of `state`. */
function applyNetworkState(scenes, state, ports) {
  return scenes
    .filter(({ login, prepare, width }) => login && !prepare && !width)
    .map((scene) => ({
      ...scene,
      name: `${scene.name}.${state}`,
      isLoading: state === 'loading',
      beforeLoad: createNetworkFault(state, ports),
    }));
}

async function waitForScene(page, { isLoading }) {
  await page.waitForTimeout(ANIMATION_MS);
  await page.locator('[data-testid="loading"], [role="button"]').first().waitFor({ state: 'attached' });
  if (!isLoading) await page.waitForFunction(() => !document.querySelector('[data-testid="loading"]'));
}

async function captureScene(app, demo, scene) {
  const page = await app.openPage({
    loginEmail: typeof scene.login === 'function' ? await scene.login(demo) : DEMO_STAFF[scene.login]?.email,
    route: typeof scene.route === 'function' ? await scene.route(demo) : scene.route,
    choosesStore: scene.choosesStore,
    beforeLoad: scene.beforeLoad,
    viewport: { width: scene.width ?? 390, height: 844 },
  });
  try {
    if (scene.prepare) {
      await waitForScene(page, { isLoading: false });
      await scene.prepare(page, demo);
    }
    await waitForScene(page, scene);
    await page.waitForTimeout(ANIMATION_MS);
    await captureVariants(page, { directory: path.join(OUTPUT_DIRECTORY, scene.name), width: scene.width });
  } catch (error) {
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'failed', `${scene.name}.png`) });
    throw error;
  } finally {
    await page.context().close();
  }
}

await runScript(async () => {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: OPTIONS });
  if (values.state && !NETWORK_STATES.includes(values.state)) {
    throw new SetupError(`--state must be one of ${NETWORK_STATES.join(', ')}.`);
  }
  await runWithEmulators(async (ports) => {
    await seedDemoChain({ shouldReplace: values.reseed });
    const demo = await loadDemoChain();
    if (!values['no-build']) await buildBrowserApp();
    const app = await startBrowserApp({ ports });
    const scenes = await loadScenes(positionals);
    for (const scene of values.state ? applyNetworkState(scenes, values.state, ports) : scenes) {
      try {
        await captureScene(app, demo, scene);
        console.log(`captured ${scene.name}`);
      } catch (error) {
        console.error(`failed ${scene.name}: ${error.message}`);
        process.exitCode = 1;
      }
    }
    await app.close();
  });
});
