import { getArchiveCutoffDate } from '../../../domain/archive/archiveCutoff.js';
import {
  addDays,
  countDays,
  DAY_MS,
  getStoreDate,
  getStoreDateStart,
  getWeekday,
  HOUR_MS,
  listDates,
  MINUTE_MS,
} from '../../../domain/time.js';
import { postPayout } from '../../../server/vouchers/postPayout.js';
import { archivePendingRecords } from '../history/archivePendingRecords.js';
import { listVisits } from '../history/listVisits.js';
import { loadHistoryState } from '../history/loadHistoryState.js';
import { settleVisit } from '../history/settleVisit.js';

const HISTORY_DAY_COUNT = 457;
const FULL_DEMAND_DAY_COUNT = 56;
const INACTIVE_MEMBER_ABSENCE_MS = 60 * DAY_MS;
const PAYOUT_WEEKDAY = 2;
const PAYOUT_DELAY_MS = 4 * DAY_MS;
const LATE_PLATFORM = { platform: 'douyin', unpaidMs: 30 * DAY_MS };

/** Each store grew from `earlyDemand` to `demand`. Writing every month at full demand would take minutes. */
function getDemand({ earlyDemand, demand }, ageInDays) {
  return earlyDemand + (demand - earlyDemand) * Math.exp(-Math.max(ageInDays - FULL_DEMAND_DAY_COUNT, 0) / 25);
}

function drawMember({ activeMembers, inactiveMembers, random, documents, now }, { store, startedAt }) {
  const isBeforeAbsence = now - startedAt > INACTIVE_MEMBER_ABSENCE_MS;
  const isInactiveMember = isBeforeAbsence && store.id === inactiveMembers[0]?.storeId && random.chance(0.12);
  if (!isInactiveMember && !random.chance(0.18)) return null;
  const candidates = isInactiveMember ? inactiveMembers : activeMembers;
  const member = random.pick(candidates.filter(({ createdAt }) => createdAt < startedAt));
  return member ? { ...member, ...documents.updatedFields.get(`members/${member.id}`) } : null;
}

function drawCoach({ random, coachFreeTimes }, { coaches, startedAt, endedAt }) {
  const freeCoaches = coaches.filter(({ id }) => (coachFreeTimes.get(id) ?? 0) <= startedAt);
  const coach = random.chance(0.13) && random.pick(freeCoaches);
  if (!coach) return null;
  coachFreeTimes.set(coach.id, endedAt);
  return coach;
}

function listEndedVisits({ storeProfiles, random, now }, date, ageInDays) {
  return storeProfiles
    .flatMap((profile) => {
      const demand = getDemand(profile, ageInDays);
      return listVisits({ ...profile, date, demand, random }).map((visit) => ({ ...profile, ...visit }));
    })
    .filter(({ endedAt }) => endedAt + MINUTE_MS < now)
    .sort((left, right) => left.endedAt - right.endedAt);
}

/** Each platform pays weekly for the vouchers of earlier days, except one that has fallen behind. */
function postWeeklyPayouts({ storeProfiles, unpaidVouchers, documents, services, now }, businessDate) {
  for (const { store, supervisor } of storeProfiles) {
    const paidAt = getStoreDateStart(store, businessDate) + HOUR_MS;
    const isPaying = (platform) => platform !== LATE_PLATFORM.platform || now - paidAt > LATE_PLATFORM.unpaidMs;
    const vouchers = [...unpaidVouchers].filter(
      ({ storeId, platform, redeemedAt }) =>
        storeId === store.id && isPaying(platform) && paidAt - redeemedAt > PAYOUT_DELAY_MS,
    );
    for (const voucher of vouchers) unpaidVouchers.delete(voucher);
    const payouts = vouchers.map((voucher) => ({ voucher, amount: voucher.settleValue }));
    postPayout({ documents, services, store, user: supervisor, now: paidAt }, { payouts, businessDate });
  }
}

/** Fifteen months of settled bills at each store, up to this minute, with the oldest months archived. */
export async function seedHistory(demo) {
  const history = await loadHistoryState(demo);
  const today = getStoreDate(demo.stores.riverside, demo.now);
  for (const date of listDates(addDays(today, -HISTORY_DAY_COUNT), today)) {
    if (getWeekday(date) === PAYOUT_WEEKDAY && date < today) postWeeklyPayouts(history, date);
    for (const visit of listEndedVisits(history, date, countDays(date, today))) {
      await settleVisit(history, {
        ...visit,
        businessDate: date,
        cashier: history.random.pick(visit.cashiers),
        member: drawMember(history, visit),
        coach: drawCoach(history, visit),
      });
    }
  }
  archivePendingRecords(history.documents, getArchiveCutoffDate(today));
  await history.documents.flush();
}
