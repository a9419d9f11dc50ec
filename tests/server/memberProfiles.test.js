import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMemberSearchTerm } from '../../domain/members/memberSearch.js';
import { queryMembers } from '../../domain/queries/members.js';
import { DAY_MS, MINUTE_MS } from '../../domain/time.js';
import { archiveChain } from '../../server/archive/archiveChain.js';
import { assertRefused } from '../support/billFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import { assertFieldError, createMemberChain, sellToMember } from '../support/memberChain.js';
import { createMember, MEMBER_PHONE } from '../support/memberFixtures.js';

const OTHER_PHONE = '+8613912345678';

async function searchNames(chain, text) {
  const members = await chain.documents.list(queryMembers({ searchTerm: getMemberSearchTerm(text, 'CN') }));
  return members.map((member) => member.name);
}

function exchangeWithPin({ chain, target }, pin) {
  return chain.manager.execute('exchangeBalance', { ...target, amount: '1', pin });
}

async function enterWrongPins(setup, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) await assert.rejects(exchangeWithPin(setup, '0000'));
}

test('a phone number is stored in E.164', async () => {
  const { getMember } = await createMemberChain({ phone: '138 0013 8000' });
  assert.equal((await getMember()).phone, MEMBER_PHONE);
});

test('a phone number in use is refused beside its field, in any format', async () => {
  const { chain } = await createMemberChain();
  await assertFieldError(createMember(chain, { phone: '138-0013-8000' }), 'phone', 'MEMBER_PHONE_TAKEN');
});

test('of two members created together with one phone number, one exists', async () => {
  const chain = await createTestChain();
  await Promise.allSettled([createMember(chain), createMember(chain, { name: 'Zhao Min' })]);
  assert.equal((await chain.documents.list({ path: 'members' })).length, 1);
});

test('an invalid phone number is refused beside its field', async () => {
  await assertFieldError(createMember(await createTestChain(), { phone: '12' }), 'phone', 'INVALID_PHONE');
});

test('a member is found by name, pinyin initials, phone number and last four digits', async () => {
  const { chain } = await createMemberChain();
  await createMember(chain, { name: '王建国', phone: OTHER_PHONE });
  for (const text of ['王', '建国', 'WJG', '+86 139 1234 5678', '1391', '5678']) {
    assert.deepEqual(await searchNames(chain, text), ['王建国'], text);
  }
  for (const text of ['chen y', 'Yu', '8000']) assert.deepEqual(await searchNames(chain, text), ['Chen Yu'], text);
});

test('a search for punctuation or a property name finds nobody', async () => {
  const { chain } = await createMemberChain();
  for (const text of ['?', 'constructor', '__proto__']) assert.deepEqual(await searchNames(chain, text), [], text);
});

test('a renamed member is found by the new name only', async () => {
  const { chain, target } = await createMemberChain();
  await chain.cashier.execute('updateMember', { ...target, name: 'Zhao Min', phone: MEMBER_PHONE });
  assert.deepEqual([await searchNames(chain, 'zhao'), await searchNames(chain, 'chen')], [['Zhao Min'], []]);
});

test('a cashier cannot change a phone number', async () => {
  const { chain, target } = await createMemberChain();
  const input = { ...target, name: 'Chen Yu', phone: OTHER_PHONE };
  await assertRefused(chain.cashier.execute('updateMember', input), 'PERMISSION_DENIED');
});

test('a changed phone number frees the old one and takes the new one', async () => {
  const { chain, target } = await createMemberChain();
  await chain.manager.execute('updateMember', { ...target, name: 'Chen Yu', phone: OTHER_PHONE });
  await createMember(chain, { name: 'Zhao Min', phone: MEMBER_PHONE });
  await assertRefused(createMember(chain, { phone: OTHER_PHONE }), 'MEMBER_PHONE_TAKEN');
});

test('a member of another chain is not found', async () => {
  const [{ memberId }, otherChain] = await Promise.all([createMemberChain(), createTestChain()]);
  await assertRefused(otherChain.cashier.query('getSessionMember', { memberId }), 'NOT_FOUND');
});

test('a PIN is stored in no document', async () => {
  const { chain } = await createMemberChain({ pin: '739104' });
  for (const path of ['members', 'memberPins', 'auditLog', 'commandResults']) {
    assert.doesNotMatch(JSON.stringify(await chain.documents.list({ path })), /"739104"/, path);
  }
});

test('a PIN that is not 4 to 6 digits is refused beside its field', async () => {
  await assertFieldError(createMember(await createTestChain(), { pin: '12a4' }), 'pin', 'INVALID_PIN');
});

test('a wrong PIN says how many attempts are left', async () => {
  const setup = await createMemberChain({ balance: '100', pin: '1234' });
  await enterWrongPins(setup, 1);
  await assert.rejects(exchangeWithPin(setup, '0000'), { reason: 'WRONG_PIN', values: { field: 'pin', count: 3 } });
});

test('five wrong PINs lock out the right one', async () => {
  const setup = await createMemberChain({ balance: '100', pin: '1234' });
  await enterWrongPins(setup, 5);
  await assertRefused(exchangeWithPin(setup, '1234'), 'PIN_LOCKED');
});

test('a PIN lockout ends after 15 minutes', async () => {
  const setup = await createMemberChain({ balance: '100', pin: '1234' });
  await enterWrongPins(setup, 5);
  setup.chain.clock.advance(15 * MINUTE_MS);
  assert.equal((await exchangeWithPin(setup, '1234')).balanceAfter, '99.00');
});

test('the right PIN resets the count of wrong ones', async () => {
  const setup = await createMemberChain({ balance: '100', pin: '1234' });
  await enterWrongPins(setup, 4);
  await exchangeWithPin(setup, '1234');
  await assertRefused(exchangeWithPin(setup, '0000'), 'WRONG_PIN');
});

test('a cashier sets a first PIN but cannot replace it', async () => {
  const { chain, target } = await createMemberChain();
  await chain.cashier.execute('setMemberPin', { ...target, pin: '1234' });
  await assertRefused(chain.cashier.execute('setMemberPin', { ...target, pin: '5678' }), 'PERMISSION_DENIED');
});

test('a card needs no PIN once a manager has removed it', async () => {
  const setup = await createMemberChain({ balance: '100', pin: '1234' });
  await setup.chain.manager.execute('removeMemberPin', setup.target);
  assert.equal((await exchangeWithPin(setup, null)).balanceAfter, '99.00');
});

test('a bill that reaches a tier promotes the member', async () => {
  const { chain, memberId } = await createMemberChain();
  await chain.owner.execute('saveTier', { name: 'Gold', discountPct: '10', minSpend: '100' });
  await sellToMember(chain, memberId, { amount: '100.00' });
  const { tierName, discountPct } = await chain.cashier.query('getSessionMember', { memberId });
  assert.deepEqual([tierName, discountPct], ['Gold', '10.00']);
});

test('a new tier takes in the members who have already spent enough', async () => {
  const { chain, memberId } = await createMemberChain();
  await sellToMember(chain, memberId, { amount: '150.00' });
  await chain.owner.execute('saveTier', { name: 'Gold', discountPct: '10', minSpend: '100' });
  assert.equal((await chain.cashier.query('getSessionMember', { memberId })).tierName, 'Gold');
});

test('deleting a tier moves its members to the tier below', async () => {
  const { chain, memberId } = await createMemberChain();
  await chain.owner.execute('saveTier', { name: 'Classic', discountPct: '0', minSpend: '0' });
  const upperTier = await chain.owner.execute('saveTier', { name: 'Gold', discountPct: '10', minSpend: '100' });
  await sellToMember(chain, memberId, { amount: '150.00' });
  await chain.owner.execute('deleteTier', upperTier);
  assert.equal((await chain.cashier.query('getSessionMember', { memberId })).tierName, 'Classic');
});

test('two tiers cannot start at the same spend', async () => {
  const { owner } = await createTestChain();
  await owner.execute('saveTier', { name: 'Gold', discountPct: '10', minSpend: '100' });
  const input = { name: 'Silver', discountPct: '5', minSpend: '100.00' };
  await assertFieldError(owner.execute('saveTier', input), 'minSpend', 'TIER_SPEND_TAKEN');
});

test('a tier discount over 100% is refused beside its field', async () => {
  const { owner } = await createTestChain();
  const input = { name: 'Gold', discountPct: '100.01', minSpend: '0' };
  await assertFieldError(owner.execute('saveTier', input), 'discountPct', 'PERCENT_OVER_100');
});

test('only the owner changes tiers', async () => {
  const { manager } = await createTestChain();
  const input = { name: 'Gold', discountPct: '10', minSpend: '0' };
  await assertRefused(manager.execute('saveTier', input), 'PERMISSION_DENIED');
});

test('pages of visits run from the live ledger into the archive, each visit once', async () => {
  const { chain, memberId } = await createMemberChain();
  const amounts = Array.from({ length: 32 }, (_, index) => `${index + 1}.00`);
  for (const [index, amount] of amounts.entries()) {
    chain.clock.advance(index === 4 ? 500 * DAY_MS : MINUTE_MS);
    await sellToMember(chain, memberId, { amount });
  }
  assert.ok((await archiveChain(chain.services, chain.chainId)).movedCount > 0);

  const firstPage = await chain.cashier.query('listMemberVisits', { memberId });
  const lastPage = await chain.cashier.query('listMemberVisits', { memberId, cursor: firstPage.nextCursor });
  const listedAmounts = [...firstPage.items, ...lastPage.items].map((visit) => visit.amount);
  assert.deepEqual([listedAmounts, lastPage.nextCursor], [amounts.toReversed(), null]);
});
