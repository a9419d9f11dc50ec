import { randomUUID } from 'node:crypto';
import { createOwnerActor } from '../server/createActor.js';
import { pressButton } from '../scripts/support/sceneSteps.js';

const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).last().fill(text);

function createEmail() {
  return `zhou-${randomUUID().slice(0, 6)}@baize.test`;
}

async function requestCode(page, label) {
  const email = createEmail();
  await fillField(page, label, email);
  await pressButton(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
  return email;
}

async function signInByCode(page, { documents }, label) {
  const email = await requestCode(page, label);
  await fillField(page, 'Six-digit code', (await documents.get(`/devMessages/${email}`)).text.slice(0, 6));
  await pressButton(page, 'Continue');
  await page.getByLabel('Six-digit code').waitFor({ state: 'detached' });
}

async function createNewOwner({ services }) {
  const profile = { name: 'Cue Club', ownerName: 'Zhou Wei', country: 'CN', currency: 'CNY' };
  return createOwnerActor(services, { ...profile, chainId: randomUUID(), email: createEmail() });
}

async function createOwnerWithoutStore(demo) {
  return (await createNewOwner(demo)).email;
}

async function createOwnerWithStore(demo) {
  const owner = await createNewOwner(demo);
  await owner.execute('createStore', { name: 'Riverside', openHour: 6, timezone: 'Asia/Shanghai' });
  return owner.email;
}

function scrollTo(page, name) {
  return page.getByRole('button', { name }).scrollIntoViewIfNeeded();
}

export const scenes = [
  { name: 'account-sign-in', route: '/sign-in' },
  {
    name: 'account-sign-in-error',
    route: '/sign-in',
    async prepare(page) {
      await fillField(page, 'Phone number or e-mail', '213 373 4253');
      await fillField(page, 'Password', 'not-the-password');
      await pressButton(page, 'Sign in');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'account-code',
    route: '/sign-in',
    async prepare(page) {
      await page.getByRole('radio', { name: 'One-time code' }).click();
      await requestCode(page, 'Phone number or e-mail');
    },
  },
  { name: 'account-reset', route: '/reset-password', prepare: (page) => requestCode(page, 'Phone number or e-mail') },
  {
    name: 'account-no-chain',
    route: '/sign-in',
    async prepare(page, demo) {
      await page.getByRole('radio', { name: 'One-time code' }).click();
      await signInByCode(page, demo, 'Phone number or e-mail');
    },
  },
  { name: 'account-new-hall', route: '/new-hall' },
  { name: 'account-new-chain', route: '/new-hall', prepare: (page, demo) => signInByCode(page, demo, 'E-mail') },
  { name: 'account-first-store', login: createOwnerWithoutStore },
  {
    name: 'account-checklist',
    login: createOwnerWithStore,
    route: '/tables',
    prepare: (page) => page.getByText('Invite staff').waitFor(),
  },
  { name: 'account-timezones', login: createOwnerWithoutStore, prepare: (page) => pressButton(page, 'Time zone') },
  {
    name: 'account-empty-dashboard',
    login: createOwnerWithStore,
    route: '/dashboard',
    prepare: (page) => page.getByText('Invite staff').waitFor(),
  },
  {
    name: 'account-store-added',
    login: createOwnerWithStore,
    route: '/business',
    async prepare(page) {
      await pressButton(page, 'Add a store');
      await fillField(page, 'Store name', 'Old Town');
      await pressButton(page, 'Save');
      await page.getByText('Old Town is added').waitFor();
    },
  },
  { name: 'account-store-picker', login: 'areaManager', choosesStore: false },
  { name: 'me-manager', login: 'manager', route: '/me' },
  { name: 'me-coach', login: 'coach', route: '/me' },
  { name: 'me-settings', login: 'manager', route: '/me', prepare: (page) => scrollTo(page, 'Sign out') },
  { name: 'me-role', login: 'cashier', route: '/me', prepare: (page) => pressButton(page, /^Cashier$/) },
  { name: 'me-profile', login: 'coach', route: '/me', prepare: (page) => pressButton(page, /^Profile/) },
  { name: 'me-password', login: 'coach', route: '/me', prepare: (page) => pressButton(page, /^Password/) },
  { name: 'me-sign-out', login: 'coach', route: '/me', prepare: (page) => pressButton(page, 'Sign out') },
  { name: 'me-language', login: 'coach', route: '/me', prepare: (page) => pressButton(page, /^Language/) },
];
