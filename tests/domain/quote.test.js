import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildQuote, isReducedQuote } from '../../domain/checkout/quote.js';
import { buildSession } from '../../domain/sessions/session.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { MINUTE_MS } from '../../domain/time.js';

const TABLE = { id: 't1', label: 'T1', rateCentsPerHour: 6000, rateWindows: [] };
const SESSION = buildSession({ id: 's1', store: { timezone: 'UTC' }, table: TABLE, startedAt: 0, openedBy: {} });
const PACKAGE = { id: 'p1', minutes: 120, price: '99.00' };
const COLA = { id: 'cola', kind: 'goods', qty: 1, unitPrice: '5.00' };

function quoteSession(fields) {
  const session = { ...SESSION, lines: [COLA], ...fields };
  return buildQuote(session, calculateSessionTotals(session, 135 * MINUTE_MS), 0);
}

const REDUCTIONS = {
  member: { member: { id: 'm1', discountPct: '10' } },
  coupon: { coupon: { id: 'c1', type: 'amount', value: '30.00' } },
  discount: { discount: { amount: '10.00' } },
  gift: { lines: [{ ...COLA, giftReason: 'Birthday' }] },
  package: { package: PACKAGE },
};

for (const [name, fields] of Object.entries(REDUCTIONS)) {
  test(`a ${name} lowers the quote without a confirmation`, () => {
    assert.equal(isReducedQuote(quoteSession(fields), quoteSession()), true);
  });

  test(`removing a ${name} needs a confirmation`, () => {
    assert.equal(isReducedQuote(quoteSession(), quoteSession(fields)), false);
  });
}

test("the server's minutes replace a provisional package without a confirmation", () => {
  const provisionalQuote = quoteSession({ package: { ...PACKAGE, minutes: 0 } });
  assert.equal(isReducedQuote(quoteSession({ package: PACKAGE }), provisionalQuote), true);
});

test('a removed line needs a confirmation', () => {
  assert.equal(isReducedQuote(quoteSession({ lines: [] }), quoteSession()), false);
});
