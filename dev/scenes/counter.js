import { loginToEmptyChain, pressButton, pressButtonsContaining } from '../scripts/support/sceneSteps.js';
import { createSampleChain } from '../server/createSampleChain.js';

function defineScene(name, buttonNames, options) {
  const prepare = buttonNames.length > 0 ? pressButtonsContaining(...buttonNames) : undefined;
  return { name: `counter-${name}`, login: 'manager', route: '/tables', prepare, ...options };
}

async function loginAsCashierOfEmptyChain({ services }) {
  return (await createSampleChain(services, { tableCount: 0 })).accounts.cashier.email;
}

function createSearchStep(text) {
  return async (page) => {
    await pressButton(page, /^T2,/);
    await page.getByRole('textbox', { name: 'Search goods' }).fill(text);
  };
}

export const scenes = [
  defineScene('tables', []),
  defineScene('tables-empty', [], { login: loginToEmptyChain }),
  defineScene('tables-empty-cashier', [], { login: loginAsCashierOfEmptyChain }),
  defineScene('tables-open', [/^T7,/]),
  defineScene('tables-open-coach', [/^T3,/, /^Coach,/]),
  defineScene('tables-open-package', [/^T3,/, /^Package,/]),
  defineScene('order', [/^T1,/]),
  defineScene('order-package', [/^T6,/]),
  defineScene('order-paused', [/^T4,/]),
  defineScene('order-menu', [/^T1,/, 'More actions']),
  defineScene('order-transfer', [/^T1,/, 'More actions', 'Move to another table']),
  defineScene('order-void', [/^T1,/, 'More actions', 'Void the bill']),
  defineScene('order-write-off', [/^T1,/, 'More actions', 'Guests left without paying']),
  defineScene('order-member', [/^T2,/, 'More actions', /^Member/]),
  defineScene('order-voucher', [/^T2,/, 'More actions', 'Voucher for table time']),
  defineScene('order-detach', [/^T5,/, 'More actions', 'Move to the counter']),
  defineScene('order-remove', [/^T1,/, 'One less Iced tea']),
  defineScene('order-coaches', [/^T2,/, /^Coach$/]),
  defineScene('order-search', [], { prepare: createSearchStep('peanut') }),
  defineScene('order-no-results', [], { prepare: createSearchStep('zzzz') }),
  defineScene('order-closed', [], { route: '/order/settled-bill' }),
  defineScene('sale', ['Counter sale']),
  defineScene('sale-no-goods', ['Counter sale'], { login: loginToEmptyChain }),
  defineScene('held-orders', [], { route: '/held-orders' }),
  defineScene('held-orders-empty', [], { route: '/held-orders', login: loginToEmptyChain }),
  defineScene('held-orders-wide', [/^Counter, from T3/], { route: '/held-orders', width: 1280 }),
  defineScene('wide', [/^T1,/], { width: 1280 }),
  defineScene('wide-tablet', [/^T1,/], { width: 820 }),
];
