import { pressButton, pressButtons, pressButtonsContaining } from '../scripts/support/sceneSteps.js';

async function inviteCashier({ staff, stores }) {
  const invitation = { name: 'Zhao Min', identifier: 'zhao.min@baize.test', roleId: 'cashier' };
  await staff.owner.execute('inviteStaff', { ...invitation, storeIds: [stores.riverside.id] });
  return '/staff';
}

export const scenes = [
  { name: 'staff-list', login: 'manager', route: inviteCashier },
  {
    name: 'staff-invitation',
    login: 'manager',
    route: inviteCashier,
    prepare: (page) => pressButton(page, /^Zhao Min/),
  },
  { name: 'staff-invite', login: 'manager', route: '/staff/invite', prepare: (page) => pressButton(page, /^Cashier$/) },
  {
    name: 'staff-invite-error',
    login: 'manager',
    route: '/staff/invite',
    prepare: (page) => pressButton(page, 'Send invitation'),
  },
  ...[
    { name: 'staff-detail', route: '/staff', prepare: (page) => pressButton(page, /^Sun Hao/) },
    {
      name: 'staff-edit',
      route: '/staff',
      prepare: pressButtonsContaining(/^Sun Hao/, 'Edit'),
    },
    { name: 'staff-wide', route: '/staff', width: 1280, prepare: (page) => pressButton(page, /^Wang Jing/) },
    { name: 'staff-deactivate', route: '/staff', prepare: pressButtonsContaining(/^Sun Hao/, 'Deactivate') },
    {
      name: 'staff-no-results',
      route: '/staff',
      async prepare(page) {
        await page.getByRole('textbox').fill('nobody');
        await page.getByText('Nothing matches').waitFor();
      },
    },
    { name: 'staff-roles', route: '/roles' },
    { name: 'staff-role-new', route: '/roles/edit' },
    { name: 'staff-role-edit', route: '/roles/edit?roleId=cashier' },
    { name: 'office-business', route: '/business' },
    { name: 'office-chain', route: '/business', prepare: (page) => pressButton(page, 'Edit business details') },
    { name: 'office-store', route: '/business', prepare: (page) => pressButton(page, /^Old Town/) },
    { name: 'office-audit', route: '/audit-log' },
    {
      name: 'office-audit-entry',
      route: '/audit-log',
      prepare: (page) => page.getByRole('button', { name: /·/ }).first().click(),
    },
    { name: 'office-audit-staff', route: '/audit-log', prepare: pressButtons('Staff') },
    { name: 'office-audit-empty', route: '/audit-log?userId=nobody' },
    { name: 'office-export', route: '/data-export' },
    {
      name: 'office-export-running',
      route: '/data-export',
      async prepare(page) {
        await pressButton(page, 'Export');
        await page.getByRole('progressbar', { name: 'Export all data' }).waitFor();
      },
    },
  ].map((scene) => ({ ...scene, login: 'owner' })),
];
