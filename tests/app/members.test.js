import { screen } from '@testing-library/react-native';
import { buildMemberCode } from '../../domain/members/memberCode.js';
import { createTestChain } from '../support/app/createTestChain';
import { expectNoText, expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { createMember, topUpMember } from '../support/memberFixtures.js';
import { addGoods, changeSession, openRetailSession } from '../support/sessionFixtures.js';

const OFFER = { amount: '500', bonusAmount: '100' };

async function openMemberList() {
  const chain = await createTestChain();
  const memberId = await createMember(chain);
  await createMember(chain, { name: '王建国', phone: '13912345678' });
  await renderApp({ chain, actor: chain.cashier, route: '/members' });
  await expectText('Chen Yu');
  return { memberId };
}

/** Opens Chen Yu's page as `roleName`, after `prepareMember(chain, memberId)`. */
async function openMember(roleName, prepareMember) {
  const chain = await createTestChain();
  const memberId = await createMember(chain);
  await prepareMember?.(chain, memberId);
  const app = await renderApp({ chain, actor: chain[roleName], route: `/member/${memberId}` });
  return { ...app, chain };
}

test('a search by the last four digits leaves only that member', async () => {
  await openMemberList();
  await typeInto('Name, initials or phone', '5678');
  await expectNoText('Chen Yu');
  await expectText('王建国');
});

test('a member code opens that member', async () => {
  const { memberId } = await openMemberList();
  await pressButton('Scan member code');
  await typeInto('Member code', buildMemberCode(memberId));
  await pressButton('Use this code');
  await expectText('138 0013 8000 · since Jan 2027');
});

test('a duplicate phone number is explained beside its field', async () => {
  await openMemberList();
  await pressButton('New member');
  await typeInto('Name', 'Zhao Min');
  await typeInto('Phone number', '138 0013 8000');
  await pressButton('Create member');
  await expectText('Chen Yu is already a member with this number.');
});

test('a top-up with an offer takes three taps', async () => {
  await openMember('cashier', (chain) => chain.owner.execute('saveTopupOffer', OFFER));
  await pressButton('Top up');
  await pressButton('¥500.00, +¥100.00 bonus');
  await pressButton('Cash');
  await expectText('¥500.00 paid in · ¥100.00 bonus');
});

test('closing a top-up with an amount asks first', async () => {
  await openMember('cashier');
  await pressButton('Top up');
  await typeInto('Amount paid', '40');
  await pressButton('Close');
  await expectText('Discard your changes?');
});

test('a top-up whose reply is lost is credited once when the cashier tries again', async () => {
  const { chain, network } = await openMember('cashier');
  await pressButton('Top up');
  await typeInto('Amount paid', '40');
  network.loseNextReply('topUpMember');
  await pressButton('Cash');
  await expectText(/^No reply yet/);
  await pressButton('Cash');
  await expectNoText('To collect');
  expect(await chain.documents.list({ path: 'cardChanges' })).toHaveLength(1);
});

test('a manager refunds a mistaken top-up', async () => {
  await openMember('manager', (chain, memberId) => topUpMember(chain, memberId, OFFER));
  await pressButton(/^Top-up with ¥100.00 bonus/);
  await pressButton('Refund this top-up');
  await typeInto('Reason', 'Wrong member');
  await pressButton('Refund ¥500.00');
  await expectText('¥0.00 paid in · ¥0.00 bonus');
});

test('a cash exchange names its amount and forfeits bonus', async () => {
  await openMember('manager', (chain, memberId) => topUpMember(chain, memberId, OFFER));
  await pressButton('Exchange');
  await typeInto('Cash to pay out', '250');
  await pressButton('Pay out ¥250.00');
  await expectText('¥250.00 paid in · ¥50.00 bonus');
});

test('a wrong PIN is cleared, so that it is not sent twice', async () => {
  const chain = await createTestChain();
  const memberId = await createMember(chain, { balance: '50', pin: '4321' });
  const sessionId = await openRetailSession(chain);
  await changeSession(chain, sessionId, 'setSessionMember', { memberId });
  await addGoods(chain, sessionId);
  await renderApp({ chain, actor: chain.cashier, route: `/settle/${sessionId}` });
  await expectText('Balance ¥50.00');
  await pressButton('Card');
  await typeInto('Card PIN', '1111');
  await pressButton('Confirm');
  await expectText('Wrong PIN. Tries left: 4.');
  expect(screen.getByLabelText('Card PIN')).toHaveDisplayValue('');
});

test('a cashier is offered no exchange and no coupon', async () => {
  await openMember('cashier');
  await expectText('Top up');
  expect(screen.queryByRole('button', { name: /^(Exchange|Coupon)$/ })).toBeNull();
});

async function enterPercentCoupon(percentage) {
  await openMember('manager');
  await pressButton('Coupon');
  await typeInto('Name', 'Birthday');
  await pressButton('Percent off', 'radio');
  await typeInto('Percentage (%)', percentage);
  await pressButton('Issue coupon');
}

test("an issued coupon appears among the member's coupons", async () => {
  await enterPercentCoupon('20');
  await pressButton('Coupons 1');
  await expectText('20% off');
});

test('a percentage over 100 is explained beside its field', async () => {
  await enterPercentCoupon('120');
  await expectText("A percentage can't be over 100.");
});

test('points are exchanged for a coupon', async () => {
  await openMember('cashier', async ({ manager, storeId }, memberId) => {
    await manager.execute('adjustPoints', { storeId, memberId, direction: 'add', points: 350, reason: 'Match prize' });
    const reward = { name: 'A drink', type: 'amount', value: '10', points: 300, validDayCount: 7 };
    await manager.execute('savePointReward', reward);
  });
  await pressButton('Points');
  await pressButton(/^A drink/);
  await pressButton('Exchange points');
  await expectText('50 points');
  await expectText('Coupons 1');
});
