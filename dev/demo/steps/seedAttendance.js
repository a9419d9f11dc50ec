import {
  addDays,
  addMonths,
  getMonth,
  getStoreDate,
  getStoreDateStart,
  getWallClock,
  getWeekday,
  HOUR_MS,
  listDates,
  MINUTE_MS,
} from '../../../domain/time.js';
import { createPunch } from '../../../server/attendance/punches.js';
import { createBatchWriter } from '../history/createBatchWriter.js';

const SHIFT_MS = 8 * HOUR_MS;
// `startHour` counts from the start of the business day; `onShiftMinutes` puts the person on shift now.
const ROSTER = {
  manager: { storeKey: 'riverside', startHour: 4, daysOff: [1], onShiftMinutes: 344 },
  cashier: { storeKey: 'riverside', startHour: 0, daysOff: [2], onShiftMinutes: 205 },
  coach: { storeKey: 'riverside', startHour: 7, daysOff: [1, 3], onShiftMinutes: 96 },
  secondCashier: { storeKey: 'riverside', startHour: 7, daysOff: [3, 4] },
  secondCoach: { storeKey: 'riverside', startHour: 6, daysOff: [2, 4, 7] },
  areaManager: { storeKey: 'oldTown', startHour: 2, daysOff: [7], onShiftMinutes: 150 },
};

function listPunches({ store, startHour, daysOff, onShiftMinutes }, { dates, now }) {
  const runningSince = onShiftMinutes ? now - onShiftMinutes * MINUTE_MS : now;
  const punches = dates
    .filter((date) => !daysOff.includes(getWeekday(date)))
    .map((date, index) => {
      const startAt = getStoreDateStart(store, date) + startHour * HOUR_MS + ((index * 7) % 13) * MINUTE_MS;
      return { startAt, endAt: startAt + SHIFT_MS + ((index * 11) % 29) * MINUTE_MS };
    })
    .filter(({ endAt }) => endAt < runningSince - SHIFT_MS)
    .flatMap(({ startAt, endAt }) => [
      { type: 'in', at: startAt },
      { type: 'out', at: endAt },
    ]);
  return onShiftMinutes ? [...punches, { type: 'in', at: runningSince }] : punches;
}

async function writePunches({ services, chainId, staff }, punchesByStaffKey, stores) {
  const documents = createBatchWriter(services.firestore, chainId);
  for (const [key, punches] of Object.entries(punchesByStaffKey)) {
    const owner = { store: stores[ROSTER[key].storeKey], userId: staff[key].id, userName: staff[key].name };
    for (const punch of punches) createPunch({ documents, services }, { ...owner, ...punch, source: 'clock' });
  }
  await documents.flush();
}

async function seedApprovedLeave({ staff, stores, clock, now }, { startDate, endDate }) {
  const storeId = stores.riverside.id;
  clock.setTime(getStoreDateStart(stores.riverside, addDays(startDate, -5)));
  const leave = { storeId, startDate, endDate, isPaid: false, reason: 'Moving house' };
  const { requestId } = await staff.coach.execute('requestLeave', leave);
  await staff.manager.execute('reviewRequest', { storeId, requestId, decision: 'approved', comment: 'Good luck!' });
  clock.setTime(now);
}

async function seedPendingRequests({ staff, stores }, { today, missedPunch }) {
  const { id: storeId, timezone } = stores.riverside;
  const { date, time } = getWallClock({ timestampMs: missedPunch.at, timezone });
  await staff.secondCashier.execute('requestCorrection', {
    storeId,
    type: missedPunch.type,
    date,
    time,
    reason: 'Forgot while locking up',
  });
  await staff.coach.execute('requestLeave', {
    storeId,
    startDate: addDays(today, 9),
    endDate: addDays(today, 11),
    isPaid: true,
    reason: 'Provincial nine-ball open',
  });
}

/** Shifts since the start of the month before last, some running now, one missed clock-out, and requests. */
export async function seedAttendance(demo) {
  const { stores, now } = demo;
  const today = getStoreDate(stores.riverside, now);
  const lastMonth = addMonths(getMonth(today), -1);
  const leaveDates = [`${lastMonth}-11`, `${lastMonth}-12`];
  const allDates = listDates(`${addMonths(lastMonth, -1)}-01`, today);

  const punchesByStaffKey = Object.fromEntries(
    Object.entries(ROSTER).map(([key, rota]) => {
      const dates = allDates.filter((date) => key !== 'coach' || !leaveDates.includes(date));
      return [key, listPunches({ ...rota, store: stores[rota.storeKey] }, { dates, now })];
    }),
  );
  const missedPunch = punchesByStaffKey.secondCashier.pop();
  await writePunches(demo, punchesByStaffKey, stores);
  await seedApprovedLeave(demo, { startDate: leaveDates[0], endDate: leaveDates[1] });
  await seedPendingRequests(demo, { today, missedPunch });
}
