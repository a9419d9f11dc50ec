import { buildDayFigures, getMethodTotal, getNetCash } from '../../../domain/closing/dayReport.js';
import { sumAmounts } from '../../../domain/money.js';
import { getDailySummaryPath } from '../../../domain/paths.js';
import { addDays, addMonths, getMonth, getStoreDate, getStoreDateStart, HOUR_MS } from '../../../domain/time.js';
import { writePastCloses } from '../history/writePastCloses.js';

const OPENING_FLOAT = '500.00';
const DRAWER_VARIANCES = ['0.00', '5.00', '0.00', '-12.00'];

/** Runs the cash shift of a finished `date`, and returns that date's figures. */
async function seedCashShift({ staff, stores, documents, clock }, { date, variance }) {
  const store = stores.riverside;
  const storeId = store.id;
  const figures = buildDayFigures((await documents.get(getDailySummaryPath(storeId, date))) ?? {}, {});
  clock.setTime(getStoreDateStart(store, date));
  const { shiftId } = await staff.cashier.execute('openCashShift', { storeId, openingFloat: OPENING_FLOAT });
  clock.advance(5 * HOUR_MS);
  const payOut = { storeId, shiftId, kind: 'pay_out', amount: '36', reason: 'Ice delivery' };
  await staff.cashier.execute('recordCashMovement', payOut);
  clock.advance(13 * HOUR_MS);
  const countedAmount = sumAmounts([OPENING_FLOAT, getNetCash(figures), -payOut.amount, variance]);
  await staff.secondCashier.execute('countCashShift', { storeId, shiftId, countedAmount });
  return figures;
}

/** The last few days at Riverside go through the real commands; the latest finished one stays unclosed. */
async function seedRecentDays(demo, today) {
  const { staff, stores, clock, now } = demo;
  const storeId = stores.riverside.id;
  for (const [index, variance] of DRAWER_VARIANCES.entries()) {
    const date = addDays(today, index - DRAWER_VARIANCES.length);
    const figures = await seedCashShift(demo, { date, variance });
    if (date < addDays(today, -1)) {
      await staff.manager.execute('closeDay', {
        storeId,
        date,
        providerMobileTotal: getMethodTotal(figures, 'mobile'),
      });
    }
  }
  clock.setTime(getStoreDateStart(stores.riverside, today));
  const { shiftId } = await staff.cashier.execute('openCashShift', { storeId, openingFloat: OPENING_FLOAT });
  clock.setTime(now);
  const payOut = { storeId, shiftId, kind: 'pay_out', amount: '48', reason: 'Cue tips and glue' };
  await staff.cashier.execute('recordCashMovement', payOut);
}

/** The month before last is finalised, and last month is ready to be. */
async function seedPayroll({ staff, stores, clock, now }, today) {
  const lastMonth = addMonths(getMonth(today), -1);
  const month = addMonths(lastMonth, -1);
  clock.setTime(getStoreDateStart(stores.riverside, `${lastMonth}-03`));
  const { totals } = await staff.owner.query('getPayroll', { month });
  await staff.owner.execute('finalisePayroll', { month, expectedTotal: totals.total });
  clock.setTime(now);
  const deduction = { userId: staff.coach.id, month: lastMonth, amount: '80', reason: 'Broken house cue' };
  await staff.owner.execute('addDeduction', deduction);
}

export async function seedClosing(demo) {
  const { staff, stores, now } = demo;
  const today = getStoreDate(stores.riverside, now);
  await Promise.all([
    writePastCloses(demo, {
      store: stores.riverside,
      manager: staff.manager,
      endDate: addDays(today, -DRAWER_VARIANCES.length - 1),
    }),
    ...[stores.oldTown, stores.westLake].map((store) =>
      writePastCloses(demo, { store, manager: staff.areaManager, endDate: addDays(today, -1) }),
    ),
  ]);
  await seedRecentDays(demo, today);
  await seedPayroll(demo, today);
}
