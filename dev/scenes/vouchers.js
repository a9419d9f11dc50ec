import { queryUnsettledSessions } from '../../domain/queries/core.js';
import { loginToEmptyChain, pressButtons } from '../scripts/support/sceneSteps.js';

async function openReceivable(page) {
  await pressButtons('Status', 'Awaiting payout')(page);
  await page
    .getByRole('button')
    .filter({ hasText: /¥.*Awaiting payout/ })
    .first()
    .click();
}

async function openUnused(page) {
  await page.getByLabel('Code or last four digits').fill('POOL101');
  await pressButtons(/^POOL101/)(page);
}

async function openRefund(page) {
  await openUnused(page);
  await pressButtons('Mark as refunded')(page);
}

async function openSinglePayout(page) {
  await openReceivable(page);
  await pressButtons('Mark as paid out')(page);
}

async function reviewPayout(page) {
  await pressButtons('Record a payout')(page);
  await page.getByLabel('Amount received').fill('1200');
  await pressButtons('Review')(page);
}

const orders = { login: 'manager', route: '/platform-orders' };

export const scenes = [
  { name: 'vouchers-orders', ...orders },
  { name: 'vouchers-orders-all-stores', login: 'owner', route: '/platform-orders?storeId=all' },
  { name: 'vouchers-orders-no-matches', login: 'manager', route: '/platform-orders?platform=groupon' },
  { name: 'vouchers-orders-wide', ...orders, width: 1280, prepare: openReceivable },
  { name: 'vouchers-orders-empty', ...orders, login: loginToEmptyChain },
  { name: 'vouchers-menu', ...orders, prepare: pressButtons('More actions') },
  { name: 'vouchers-detail', ...orders, prepare: openUnused },
  { name: 'vouchers-refund', ...orders, prepare: openRefund },
  { name: 'vouchers-payout-single', ...orders, prepare: openSinglePayout },
  { name: 'vouchers-add-error', ...orders, prepare: pressButtons('Add a voucher', 'Save') },
  { name: 'vouchers-payout', ...orders, prepare: pressButtons('Record a payout') },
  { name: 'vouchers-payout-confirm', ...orders, prepare: reviewPayout },
  { name: 'vouchers-deals', login: 'manager', route: '/platform-orders/deals' },
  { name: 'vouchers-deals-empty', login: loginToEmptyChain, route: '/platform-orders/deals' },
  { name: 'vouchers-deal', login: 'manager', route: '/platform-orders/deals', prepare: pressButtons(/^Pool, 2 hours/) },
  { name: 'vouchers-packages', login: 'manager', route: '/packages' },
  { name: 'vouchers-packages-empty', login: loginToEmptyChain, route: '/packages' },
  { name: 'vouchers-package', login: 'manager', route: '/packages', prepare: pressButtons(/^2 hours/) },
  {
    name: 'vouchers-counter-entry',
    login: 'cashier',
    async route({ documents, stores }) {
      const sessions = await documents.list(queryUnsettledSessions({ storeId: stores.riverside.id }));
      return `/settle/${sessions[0].id}`;
    },
    async prepare(page) {
      await pressButtons(/^Group-buy voucher/)(page);
      await page.getByLabel('Voucher code').fill('880012345678');
      await pressButtons('Use this code')(page);
      await page.getByRole('radio', { name: /^Pool, 2 hours/ }).click();
    },
  },
];
