import { getMemberPhonePath } from '../../server/members/writeNewMember.js';
import { DEMO_MEMBERS } from '../demo/demoMembers.js';
import { loginToEmptyChain, pressButtons } from '../scripts/support/sceneSteps.js';
import { loadStaffActor } from '../server/createActor.js';
import { createSampleChain } from '../server/createSampleChain.js';

const LONG_NAME = 'Alexandra Montgomery-Featherstonehaugh';
const PIN_SESSION_ID = 'pin-sale';

async function getMemberRoute({ documents }) {
  return `/member/${(await documents.get(getMemberPhonePath(DEMO_MEMBERS[0].phone))).memberId}`;
}

/** A chain whose one member has a PIN, a long name, a seven-digit balance and an open counter sale. */
async function loginToPinChain({ services }) {
  const { chainId, storeId, accounts } = await createSampleChain(services, { tableCount: 0 });
  const owner = await loadStaffActor(services, chainId, accounts.owner.id);
  const { memberId } = await owner.execute('createMember', {
    storeId,
    name: LONG_NAME,
    phone: '13800138000',
    pin: '4321',
  });
  await owner.execute('topUpMember', { storeId, memberId, amount: '1234567.80', method: 'mobile' });
  const { goodsId } = await owner.execute('saveGoods', { name: 'Cola', price: '5' });
  const session = { storeId, sessionId: PIN_SESSION_ID };
  await owner.execute('createRetailSession', session);
  await owner.execute('setSessionMember', { ...session, memberId });
  await owner.execute('addGoodsLine', { ...session, lineId: 'cola', goodsId, qty: 2 });
  return accounts.manager.email;
}

function defineListScene(name, prepare, options) {
  return { name: `members-${name}`, login: 'manager', route: '/members', prepare, ...options };
}

function defineDetailScene(name, ...buttonNames) {
  return { name: `member-${name}`, login: 'manager', route: getMemberRoute, prepare: pressButtons(...buttonNames) };
}

function definePinMemberScene(name, ...buttonNames) {
  const prepare = pressButtons(new RegExp(`^${LONG_NAME}`), ...buttonNames);
  return { name: `member-${name}`, login: loginToPinChain, route: '/members', prepare };
}

function searchFor(text) {
  return (page) => page.getByLabel('Name, initials or phone').fill(text);
}

async function enterWrongPin(page) {
  await pressButtons(/^Card/)(page);
  await page.getByLabel('Card PIN', { exact: true }).fill('1111');
  await pressButtons('Confirm')(page);
  await page.getByText(/^Wrong PIN/).waitFor();
}

export const scenes = [
  defineListScene('list'),
  defineListScene('empty', undefined, { login: loginToEmptyChain }),
  defineListScene('search', searchFor('wjg')),
  defineListScene('no-results', searchFor('0000')),
  defineListScene('scan', pressButtons('Scan member code')),
  defineListScene('new-error', pressButtons('New member', 'Create member')),
  defineListScene('wide', (page) => page.getByRole('button', { name: /, ¥/ }).first().click(), { width: 1280 }),
  { name: 'member-detail', login: 'manager', route: getMemberRoute },
  defineDetailScene('visits', 'Visits'),
  defineDetailScene('coupons', /^Coupons/),
  defineDetailScene('topup', 'Top up', /^¥500/),
  defineDetailScene('points', 'Points'),
  defineDetailScene('points-redeem', 'Points', /^A drink on us/),
  defineDetailScene('points-adjust', 'Points', 'Adjust points'),
  defineDetailScene('exchange', 'Exchange', 'All'),
  defineDetailScene('menu', 'Edit member'),
  defineDetailScene('profile', 'Edit member', 'Edit name and phone'),
  defineDetailScene('pin', 'Edit member', 'Set card PIN'),
  defineDetailScene('adjust', 'Edit member', 'Adjust balance'),
  defineDetailScene('change', /^Top-up/),
  defineDetailScene('refund', /^Top-up/, 'Refund this top-up'),
  definePinMemberScene('no-visits', 'Visits'),
  definePinMemberScene('no-rewards', 'Points'),
  definePinMemberScene('pin-exchange', 'Exchange', 'All'),
  definePinMemberScene('pin-remove', 'Edit member', 'Remove card PIN'),
  { name: 'member-pin-entry', login: loginToPinChain, route: `/settle/${PIN_SESSION_ID}`, prepare: enterWrongPin },
];
