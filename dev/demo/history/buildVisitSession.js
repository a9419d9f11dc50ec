import { endSession } from '../../../domain/checkout/settlement.js';
import { buildSessionMember } from '../../../domain/members/loyalty.js';
import { startCoach } from '../../../domain/sessions/coachLineChanges.js';
import { addGoodsLine } from '../../../domain/sessions/goodsLineChanges.js';
import { buildSession } from '../../../domain/sessions/session.js';

const BEST_SELLER_NAMES = ['Peanuts', 'Peanuts', 'Craft lager', 'Cola', 'Iced tea', 'Water', '青岛啤酒'];
const MAX_CASUAL_PRICE = 40;
const GIFT_REASONS = ['Regular guest', 'Birthday', 'Waited for a table'];

function addDrawnGoods(session, { goods, random }) {
  const casualGoods = goods.filter(({ price }) => Number(price) <= MAX_CASUAL_PRICE);
  const drawnGoods = Array.from({ length: random.integer(0, 3) }, () => {
    const name = random.chance(0.6) && random.pick(BEST_SELLER_NAMES);
    return goods.find((item) => item.name === name) ?? random.pick(casualGoods);
  });
  return [...new Set(drawnGoods)].reduce(
    (current, item, index) =>
      addGoodsLine(current, {
        lineId: `goods-${index}`,
        qty: random.integer(1, 3),
        goods: item,
        occurredAt: session.startedAt,
      }),
    session,
  );
}

function giftFirstLine(session, givenBy, random) {
  const [firstLine, ...otherLines] = session.lines;
  if (!firstLine) return session;
  return { ...session, lines: [{ ...firstLine, giftReason: random.pick(GIFT_REASONS), givenBy }, ...otherLines] };
}

export function addDiscount(session, givenBy, reason) {
  return { ...session, discount: { amount: '4.00', reason, approvedBy: null, givenBy } };
}

/** The ended session of a visit, with goods, and now and then a gift or a discount. `member` and `coach` may be null. */
export function buildVisitSession(history, { store, table, startedAt, endedAt, cashier, member, coach }) {
  const { services, tiers, random } = history;
  const openedBy = { id: cashier.id, name: cashier.name };
  let session = addDrawnGoods(buildSession({ id: services.generateId(), store, table, startedAt, openedBy }), history);
  if (random.chance(0.1)) session = giftFirstLine(session, openedBy, random);
  if (random.chance(cashier.discountProbability)) session = addDiscount(session, openedBy, 'Rounded down');
  if (member) session = { ...session, memberId: member.id, member: buildSessionMember(member, tiers) };
  if (coach) session = startCoach(session, { lineId: 'coach-0', coach, occurredAt: startedAt });
  return endSession(session, endedAt);
}
