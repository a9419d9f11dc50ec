import { loginToEmptyChain } from '../scripts/support/sceneSteps.js';

async function openTypes(page) {
  await page.getByRole('radio', { name: 'Types and rates' }).click();
}

async function openPoolType(page) {
  await openTypes(page);
  await page.getByRole('button', { name: /^Pool/ }).click();
}

export const scenes = [
  { name: 'table-setup', login: 'manager', route: '/table-setup' },
  {
    name: 'table-setup-edit',
    login: 'manager',
    route: '/table-setup',
    prepare: (page) => page.getByRole('button', { name: /^T1,/ }).click(),
  },
  {
    name: 'table-setup-add-error',
    login: 'manager',
    route: '/table-setup/new',
    prepare: (page) => page.getByRole('button', { name: 'Save tables' }).click(),
  },
  { name: 'table-setup-empty', login: loginToEmptyChain, route: '/table-setup' },
  { name: 'table-setup-types', login: 'manager', route: '/table-setup', prepare: openTypes },
  { name: 'table-setup-types-empty', login: loginToEmptyChain, route: '/table-setup', prepare: openTypes },
  { name: 'table-setup-type', login: 'manager', route: '/table-setup', prepare: openPoolType },
  {
    name: 'table-setup-window',
    login: 'manager',
    route: '/table-setup',
    async prepare(page) {
      await openPoolType(page);
      await page.getByRole('button', { name: 'Add a special rate' }).click();
    },
  },
  { name: 'table-setup-no-permission', login: 'cashier', route: '/table-setup' },
];
