import { compareAmounts, roundAmount, scaleAmount, subtractAmount, sumAmounts, toCents } from '../money.js';
import { DAY_MS } from '../time.js';

export const MIN_ABSENCE_DAYS = 21;
export const MAX_ABSENCE_DAYS = 180;

export const MIN_VISIT_COUNT = 5;
const GAP_MULTIPLE = 3;
const MIN_MEMBER_COUNT = 3;
const MAX_MEMBER_COUNT = 30;
const COUPON_PCT_OF_BILL = 20;

function isInactiveRegular({ visitCount, lastVisitAt, createdAt }, now) {
  if (visitCount < MIN_VISIT_COUNT) return false;
  const usualGapMs = (lastVisitAt - createdAt) / (visitCount - 1);
  return now - lastVisitAt > Math.max(MIN_ABSENCE_DAYS * DAY_MS, GAP_MULTIPLE * usualGapMs);
}

function describeMember({ id, name, lifetimeSpend, openingSpend, visitCount, lastVisitAt, createdAt }, now) {
  // An imported member's opening spend has no visits or dates here.
  const spend = subtractAmount(lifetimeSpend, openingSpend);
  const activeDays = Math.max(Math.round((lastVisitAt - createdAt) / DAY_MS), 30);
  return {
    id,
    name,
    absentDays: Math.floor((now - lastVisitAt) / DAY_MS),
    monthlySpend: scaleAmount(spend, 30, activeDays),
    averageBill: scaleAmount(spend, 1, visitCount),
  };
}

export function suggestInactiveMembers(candidates, now) {
  const members = candidates
    .filter((member) => isInactiveRegular(member, now))
    .map((member) => describeMember(member, now))
    .sort((left, right) => compareAmounts(right.monthlySpend, left.monthlySpend))
    .slice(0, MAX_MEMBER_COUNT);
  if (members.length < MIN_MEMBER_COUNT) return [];

  const couponCents = toCents(
    scaleAmount(sumAmounts(members.map((member) => member.averageBill)), COUPON_PCT_OF_BILL, 100 * members.length),
  );
  const evidence = {
    members,
    monthlySpend: sumAmounts(members.map((member) => member.monthlySpend)),
    couponAmount: roundAmount(Math.max(Math.round(couponCents / 100), 1)),
  };
  return [{ topic: 'inactiveMembers', evidence }];
}
