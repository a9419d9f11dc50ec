import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { countCellSchema, signedAmountCellSchema } from '../../domain/imports/cellSchemas.js';
import { buildEntries } from '../../domain/imports/entries.js';
import { IMPORT_KINDS } from '../../domain/imports/importKinds.js';
import { matchColumns } from '../../domain/imports/matchColumns.js';
import { validateInput } from '../../domain/schemas.js';

function readCell(schema, text) {
  const { data, issues } = validateInput(schema, text);
  return issues[0]?.reason ?? data;
}

/** The fields of each entry, or the reason for which it is refused. */
function readRows(kind, [headers, ...cellLists]) {
  const table = { headers, rows: cellLists.map((cells, index) => ({ rowNumber: index + 2, cells })) };
  const columns = matchColumns({ kind, headers, storeName: 'Riverside' });
  return buildEntries({ kind, table, columns, country: 'CN' }).map(({ fields, issue }) => fields ?? issue.reason);
}

test('a negative amount is read in each usual spelling', () => {
  for (const text of ['-55.71', '−55,71', '(55.71)', '55.71-', '-¥55.71', '¥-55.71', '－５５.７１']) {
    assert.equal(readCell(signedAmountCellSchema, text), '-55.71', text);
  }
});

test('a count may have zero decimals or spaces between its thousands', () => {
  assert.deepEqual(
    ['48', '48.0', '48,00', '1 200'].map((text) => readCell(countCellSchema, text)),
    [48, 48, 48, 1200],
  );
});

test('a count whose mark could mean thousands or decimals is refused', () => {
  for (const text of ['1,200', '48.000']) assert.equal(readCell(countCellSchema, text), 'COUNT_AMBIGUOUS');
});

test('digits that an export wrote as a number with .0 gain no digit', () => {
  const [member] = readRows('members', [
    ['Name', 'Phone'],
    ['Chen Yu', '13800000001.0'],
  ]);
  const [payout] = readRows('statement', [
    ['Code', 'Amount'],
    ['880012345678.0', '55.71'],
  ]);
  assert.deepEqual([member.phone, payout.code], ['+8613800000001', '880012345678']);
});

test('a fractional count is refused', () => {
  assert.equal(readCell(countCellSchema, '2.5'), 'NOT_INTEGER');
});

test("of one column per store, the importing store's is matched", () => {
  const headers = ['Name', 'Price [Old Town]', 'Price [Riverside]'];
  assert.equal(matchColumns({ kind: 'goods', headers, storeName: 'Riverside' }).price, 2);
});

test('a member price column is not taken for the price', () => {
  assert.equal(matchColumns({ kind: 'goods', headers: ['Name', 'Member price'], storeName: 'Riverside' }).price, null);
});

test('a variation other than Regular joins the name', () => {
  const rows = [
    ['Name', 'Variation Name', 'Price'],
    ['Tea', 'ＲＥＧＵＬＡＲ', '8'],
    ['Tea', 'Large', '10'],
  ];
  assert.deepEqual(
    readRows('goods', rows).map(({ name }) => name),
    ['Tea', 'Tea Large'],
  );
});

test('a second row with the same barcode is refused', () => {
  const rows = [
    ['Name', 'Price', 'Barcode'],
    ['Tea', '8', '690 123'],
    ['Cola', '5', '690123'],
  ];
  assert.equal(readRows('goods', rows)[1], 'ROW_REPEATS');
});

test('a rounded barcode or phone number is refused', () => {
  assert.deepEqual(
    readRows('goods', [
      ['Name', 'Price', 'Barcode'],
      ['Tea', '8', '6.90123E+12'],
    ]),
    ['CODE_ROUNDED'],
  );
  assert.deepEqual(
    readRows('members', [
      ['Name', 'Phone'],
      ['Li', '1.38E+10'],
    ]),
    ['CODE_ROUNDED'],
  );
});

test('a row that an unquoted comma has shifted is refused', () => {
  assert.deepEqual(
    readRows('goods', [
      ['Name', 'Price'],
      ['Tea', '12', '50'],
    ]),
    ['ROW_HAS_EXTRA_CELLS'],
  );
});

test('a bonus above the balance is refused', () => {
  const rows = [
    ['Name', 'Phone', 'Balance', 'Bonus'],
    ['Li', '13800000001', '50', '60'],
  ];
  assert.deepEqual(readRows('members', rows), ['BONUS_ABOVE_BALANCE']);
});

test('a statement row of a reversal type counts as negative', () => {
  const rows = [
    ['Code', 'Type', 'Amount'],
    ['A1', 'Sale', '50'],
    ['a-1', 'Refund', '50'],
  ];
  assert.deepEqual(readRows('statement', rows), [{ code: 'A1', amount: '0.00' }]);
});

test('a statement code with one unreadable row is refused as a whole', () => {
  const rows = [
    ['Code', 'Amount'],
    ['A1', '50'],
    ['A1', 'n/a'],
  ];
  assert.deepEqual(readRows('statement', rows), ['RELATED_ROW_REFUSED', 'INVALID_AMOUNT']);
});

for (const language of ['en', 'zh']) {
  test(`every column title of the empty files is recognised in ${language}`, () => {
    const titles = JSON.parse(fs.readFileSync(`lib/i18n/locales/${language}/imports.json`, 'utf8')).imports.fields;
    for (const [kind, { fields }] of Object.entries(IMPORT_KINDS)) {
      const headers = Object.keys(fields).map((field) => titles[field]);
      assert.deepEqual(
        Object.values(matchColumns({ kind, headers, storeName: 'Riverside' })),
        [...headers.keys()],
        kind,
      );
    }
  });
}
