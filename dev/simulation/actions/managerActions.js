import { addDays, getStoreDate } from '../../../domain/time.js';
import { formatCents, parseCents } from '../cents.js';
import { defineAction, listGoods, listMembers, listRecent, listSessions } from './defineAction.js';

const REASON = 'Checked by the manager';

/** A money command on the target of one of the store's recent `sourceCommandName` commands. */
function defineCorrection(weight, commandName, sourceCommandName, getFields) {
  return defineAction(
    weight,
    (view) => listRecent(view, sourceCommandName),
    (view, entry) =>
      view.submitMoney(commandName, { storeId: view.store.id, reason: REASON, ...getFields(entry, view.random) }),
  );
}

function defineUnpaidClosure(weight, commandName) {
  return defineAction(weight, listSessions, ({ submitMoney }, { storeId, id }) =>
    submitMoney(commandName, { storeId, sessionId: id, reason: REASON }),
  );
}

function defineCardAction(weight, commandName, getFields) {
  return defineAction(weight, listMembers, ({ submitMoney, random, store }, member) =>
    submitMoney(commandName, {
      storeId: store.id,
      memberId: member.id,
      amount: formatCents(random.integer(1, 5000)),
      ...getFields(member, random),
    }),
  );
}

function defineStockAction(weight, commandName, getFields) {
  return defineAction(
    weight,
    ({ goods }) => goods.filter((item) => item.tracksStock),
    (view, { id: goodsId }) => view.submitForm(commandName, { storeId: view.store.id, ...getFields(goodsId, view) }),
  );
}

function addVoucher({ submitForm, random, store }) {
  const faceCents = random.integer(10, 60) * 100;
  return submitForm('addVoucher', {
    storeId: store.id,
    code: String(random.integer(1e11, 1e12 - 1)),
    platform: random.pick(['meituan', 'douyin']),
    faceValue: formatCents(faceCents),
    settleValue: formatCents(faceCents - random.integer(0, 500)),
  });
}

function issueCoupon({ submitForm, random, store }) {
  const terms = { type: random.pick(['amount', 'percent']), value: String(random.integer(5, 40)) };
  return submitForm('issueCoupons', {
    storeId: store.id,
    name: 'Welcome',
    validFrom: '2027-01-01',
    validTo: '2099-12-31',
    ...terms,
  });
}

function changePrice({ submitForm, random }, { id, name, price, memberPrice, warnLevel, tracksStock }) {
  const nextPrice = formatCents(parseCents(price) + random.integer(1, 30));
  return submitForm('saveGoods', { goodsId: id, name, price: nextPrice, memberPrice, warnLevel, tracksStock });
}

/** Usually yesterday; closing today early sends later money to tomorrow. */
function closeDay({ submitForm, random, store, getNow }) {
  const date = addDays(getStoreDate(store, getNow()), random.chance(0.15) ? 0 : -1);
  return submitForm('closeDay', { storeId: store.id, date });
}

export const managerActions = [
  defineCorrection(4, 'reverseSettlement', 'settleSession', ({ input }) => ({ sessionId: input.sessionId })),
  defineCorrection(2, 'correctPaymentMethod', 'settleSession', ({ input }, random) => ({
    sessionId: input.sessionId,
    paymentIndex: Math.max(input.payments.length - 1, 0),
    method: random.pick(['cash', 'mobile']),
  })),
  defineCorrection(1.5, 'refundTopup', 'topUpMember', ({ result }) => ({ cardChangeId: result.cardChangeId })),
  defineCorrection(2, 'recordVoucherPayout', 'addVoucher', ({ input }) => ({
    code: input.code,
    amount: input.settleValue,
  })),
  defineUnpaidClosure(1.5, 'writeOffSession'),
  defineUnpaidClosure(1.5, 'voidSession'),
  defineCardAction(2, 'exchangeBalance', ({ pin }) => ({ pin })),
  defineCardAction(2, 'adjustBalance', (_, random) => ({
    direction: random.pick(['add', 'deduct']),
    part: random.pick(['paid_in', 'bonus']),
    reason: REASON,
  })),
  defineStockAction(5, 'receivePurchase', (goodsId, { random }) => ({
    lines: [{ goodsId, qty: random.integer(1, 24) }],
  })),
  defineStockAction(1, 'countStock', (goodsId, { random }) => ({
    lines: [{ goodsId, countedQty: random.integer(0, 20) }],
  })),
  defineStockAction(3, 'transferStock', (goodsId, { random, store, environment }) => ({
    fromWarehouseId: store.salesWarehouseId,
    toWarehouseId: random.pick(environment.stores.filter((other) => other !== store)).salesWarehouseId,
    lines: [{ goodsId, qty: random.integer(1, 8) }],
  })),
  defineAction(1, listGoods, changePrice),
  { weight: 7, runAction: addVoucher },
  { weight: 4, runAction: issueCoupon },
  { weight: 2, runAction: closeDay },
];
