import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSession } from '../../domain/sessions/session.js';
import { getNextTableNumber } from '../../domain/tables/tableLabels.js';
import { findBlankSale, listWaitingSessions } from '../../lib/sessions/tableGrid.js';

const BLANK_SALE = buildSession({ id: 'sale', store: {}, table: null, startedAt: 0, openedBy: { id: 'cashier' } });
const SALE_WITH_GOODS = { ...BLANK_SALE, lines: [{ kind: 'goods' }] };

test('a counter sale waits under held orders only while it has something on it', () => {
  assert.deepEqual(listWaitingSessions([BLANK_SALE, SALE_WITH_GOODS]), [SALE_WITH_GOODS]);
});

test('a blank counter sale is continued only by the user who started it', () => {
  assert.equal(findBlankSale([SALE_WITH_GOODS, BLANK_SALE], 'cashier'), BLANK_SALE);
  assert.equal(findBlankSale([BLANK_SALE], 'manager'), undefined);
});

test('a counter sale with a member is not continued for the next guest', () => {
  assert.equal(findBlankSale([{ ...BLANK_SALE, memberId: 'member' }], 'cashier'), undefined);
});

test('a new row of tables continues the numbers of its own prefix', () => {
  const labels = ['T1', 't9', 'TV20', 'S12'];
  assert.deepEqual(
    ['T', 'S', 'R'].map((prefix) => getNextTableNumber(labels, prefix)),
    [10, 13, 1],
  );
});
