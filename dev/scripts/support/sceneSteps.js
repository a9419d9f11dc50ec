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

/** A scene's `login`: the manager of a new chain with nothing in it. */
export async function loginToEmptyChain({ services }) {
  return (await createSampleChain(services, { tableCount: 0 })).accounts.manager.email;
}
