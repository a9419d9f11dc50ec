import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseIdentifier } from '../../domain/accounts/identifier.js';
import { requestEmailCodeSchema, requestPhoneCodeSchema, verifyCodeSchema } from '../../domain/accounts/schemas.js';
import { PERMISSIONS } from '../../domain/permissions.js';
import { validateInput } from '../../domain/schemas.js';
import { PERMISSION_GROUPS, togglePermission } from '../../domain/staff/permissionGroups.js';

function listIssues(schema, input) {
  return validateInput(schema, input).issues.map(({ field, reason }) => `${field} ${reason}`);
}

for (const [text, expected] of [
  [' Wang@Example.COM ', 'wang@example.com'],
  ['ｗａｎｇ＠example.com', 'wang@example.com'],
  ['139 0000 0001', '+8613900000001'],
  ['１３９００００ ０００１', '+8613900000001'],
  ['+1 (213) 373-4253', '+12133734253'],
]) {
  test(`"${text}" identifies ${expected}`, () => assert.equal(parseIdentifier(text, 'CN'), expected));
}

for (const [text, reason] of [
  ['wang@', 'INVALID_EMAIL'],
  ['wang', 'INVALID_EMAIL'],
  ['a@example.com,b@example.com', 'INVALID_EMAIL'],
  ['12345', 'INVALID_PHONE'],
  ['138000000010', 'INVALID_PHONE'],
]) {
  test(`"${text}" is refused as ${reason}`, () => assert.throws(() => parseIdentifier(text, 'CN'), { reason }));
}

test('the phone-only form refuses an e-mail address', () => {
  assert.deepEqual(listIssues(requestPhoneCodeSchema, { identifier: 'wang@example.com' }), [
    'identifier INVALID_PHONE',
  ]);
});

test('the e-mail-only form refuses a phone number', () => {
  assert.deepEqual(listIssues(requestEmailCodeSchema, { identifier: '+8613900000001' }), ['identifier INVALID_EMAIL']);
});

test('a code may be typed with spaces and full-width digits', () => {
  assert.equal(verifyCodeSchema.parse({ identifier: 'wang@example.com', code: '０１２ 345' }).code, '012345');
});

test('the role editor offers every permission once', () => {
  assert.deepEqual(Object.values(PERMISSION_GROUPS).flat().sort(), [...PERMISSIONS].sort());
});

test('granting a permission also grants the one that shows its screen', () => {
  assert.deepEqual(togglePermission([], 'member.topup', true), ['member.topup', 'member.view']);
});

test('revoking a permission also revokes those that need it', () => {
  assert.deepEqual(togglePermission(['stock.view', 'stock.manage', 'approve'], 'stock.view', false), ['approve']);
});
