import { createFakeClock } from '../../fakes/createFakeClock.js';
import { loadStaffActor } from '../../server/createActor.js';
import { createSampleChain } from '../../server/createSampleChain.js';

// The last match is used, because a sheet comes after the screen behind it.

/** Presses the button whose name contains `name`, or with `{ exact: true }` equals it. */
export function pressButton(page, name, options) {
  return page
    .getByRole('button', { name, ...options })
    .last()
    .click();
}

function createPressStep(names, options) {
  return async (page) => {
    for (const name of names) await pressButton(page, name, options);
  };
}

/** A scene's `prepare` that presses the buttons with exactly these names, in order. */
export function pressButtons(...names) {
  return createPressStep(names, { exact: true });
}

export function pressButtonsContaining(...names) {
  return createPressStep(names);
}

export async function scrollToEnd(page, text) {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 3000);
}

/**
 * A scene's `login` as `accountKey` of a new chain with nothing in it, for a state that the demo chain does not have.
 * `prepareChain({ actor, storeId, clock })` first runs commands as that account.
 */
export function createEmptyChainLogin(accountKey, prepareChain) {
  return async (demo) => {
    const clock = createFakeClock(Date.now());
    const services = { ...demo.services, clock };
    const { chainId, storeId, accounts } = await createSampleChain(services, { tableCount: 0 });
    const { id, email } = accounts[accountKey];
    await prepareChain?.({ actor: await loadStaffActor(services, chainId, id), storeId, clock });
    return email;
  };
}

export const loginToEmptyChain = createEmptyChainLogin('manager');
