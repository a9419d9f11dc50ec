import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadStaffActor } from '../../dev/server/createActor.js';
import { decideRequest } from '../support/approvalFixtures.js';
import { recordPunchAt, recordShift, requestCorrection, requestLeaveDates } from '../support/attendanceFixtures.js';
import { assertRefused } from '../support/billFixtures.js';
import { settleInCash } from '../support/checkoutFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import { setHallTime } from '../support/hallTime.js';
import { finaliseMonth, saveBasePay, settleCoachedTable } from '../support/payrollFixtures.js';
import { reverseBill } from '../support/saleFixtures.js';
import { openTable } from '../support/sessionFixtures.js';

const JANUARY = '2027-01';
const FEBRUARY = '2027-02';

async function getLine(chain, actor, month = JANUARY) {
  return (await actor.query('getPayslip', { month, userId: actor.id })).line;
}

async function getCommission(chain, month) {
  return (await getLine(chain, chain.coach, month)).commission;
}

function pickAmounts({ base, commission, deductions, total }) {
  return { base, commission, deductions, total };
}

/** A chain whose coach earned 36.00 in January: 30% of one hour at 120.00. */
async function createCoachedHour() {
  const chain = await createTestChain();
  await chain.owner.execute('saveCommissionRule', { basis: 'service_revenue', rate: '30' });
  return { chain, sessionId: await settleCoachedTable(chain, 60) };
}

function finaliseJanuary(chain) {
  setHallTime(chain, '2027-02-01 12:00');
  return finaliseMonth(chain, JANUARY);
}

test('the worked example of docs/payroll.md matches to the cent', async () => {
  const chain = await createTestChain();
  const { owner, manager, coach, cashier, storeId } = chain;
  await saveBasePay(chain, coach, 'monthly', '4000', '2026-06-01');
  await saveBasePay(chain, coach, 'monthly', '4500', '2027-01-16');
  await saveBasePay(chain, cashier, 'hourly', '26.50', '2026-06-01');
  await owner.execute('saveCommissionRule', { basis: 'service_revenue', rate: '35' });
  await settleCoachedTable(chain, 95);
  await settleCoachedTable(chain, 50, {
    beforeSettle: (sessionId) =>
      manager.execute('applyDiscount', { storeId, sessionId, amount: '10', reason: 'Regular' }),
  });
  await decideRequest(chain, await requestLeaveDates(chain, '2027-01-20', '2027-01-21', { isPaid: false }));
  await owner.execute('addDeduction', { userId: coach.id, month: JANUARY, amount: '80', reason: 'Broken cue' });
  await recordShift(chain, '2027-01-12 10:00', '2027-01-12 18:10', cashier);
  await decideRequest(chain, await requestLeaveDates(chain, '2027-01-18', '2027-01-18', { actor: cashier }));
  await recordShift(chain, '2027-01-31 18:00', '2027-02-01 02:15', cashier);
  await finaliseJanuary(chain);

  assert.deepEqual(pickAmounts(await getLine(chain, coach)), {
    base: '4258.06',
    commission: '99.17',
    deductions: '370.32',
    total: '3986.91',
  });
  assert.equal((await getLine(chain, cashier)).total, '647.04');
  assert.equal((await owner.query('getPayroll', { month: JANUARY })).totals.total, '4633.95');
});

test("a coach's own rule replaces the default until it is removed", async () => {
  const { chain } = await createCoachedHour();
  const coachId = chain.coach.id;
  await chain.owner.execute('saveCommissionRule', { coachId, basis: 'service_hours', rate: '50' });
  assert.equal(await getCommission(chain), '50.00');
  await chain.owner.execute('removeCommissionRule', { coachId });
  assert.equal(await getCommission(chain), '36.00');
});

test('reversing a bill takes back its commission, and settling it again restores it', async () => {
  const { chain, sessionId } = await createCoachedHour();
  await reverseBill(chain, sessionId);
  assert.equal(await getCommission(chain), '0.00');
  await settleInCash(chain, sessionId);
  assert.equal(await getCommission(chain), '36.00');
});

test('a written-off bill earns no commission and is not listed as a service', async () => {
  const { chain } = await createCoachedHour();
  const sessionId = await openTable(chain, { coachId: chain.coach.id });
  setHallTime(chain, '2027-01-08 17:00');
  await chain.manager.execute('writeOffSession', { storeId: chain.storeId, sessionId, reason: 'Walked out' });
  const { items } = await chain.coach.query('listCoachServices', { month: JANUARY, userId: chain.coach.id });
  assert.deepEqual([await getCommission(chain), items.length], ['36.00', 1]);
});

test('a service lists only the coach line of its bill', async () => {
  const { chain } = await createCoachedHour();
  const { items } = await chain.coach.query('listCoachServices', { month: JANUARY, userId: chain.coach.id });
  assert.deepEqual(
    items.map(({ tableLabel, billedMinutes, amount }) => [tableLabel, billedMinutes, amount]),
    [['T1', 60, '120.00']],
  );
});

test('a deactivated user is paid up to that day and then leaves the payroll', async () => {
  const chain = await createTestChain();
  await saveBasePay(chain, chain.cashier, 'monthly', '3100', '2026-06-01');
  await chain.owner.execute('deactivateStaff', { userId: chain.cashier.id });
  const getPayslip = (month) => chain.owner.query('getPayslip', { month, userId: chain.cashier.id });
  assert.equal((await getPayslip(JANUARY)).line.base, '800.00');
  assert.equal((await getPayslip(FEBRUARY)).line, null);
});

test('a removed deduction no longer counts', async () => {
  const chain = await createTestChain();
  const deduction = { userId: chain.coach.id, month: JANUARY, amount: '80', reason: 'Broken cue' };
  await chain.owner.execute('removeDeduction', await chain.owner.execute('addDeduction', deduction));
  assert.equal((await getLine(chain, chain.coach)).deductions, '0.00');
});

test('a month cannot be finalised before its last business day has ended', async () => {
  const chain = await createTestChain();
  setHallTime(chain, '2027-02-01 09:59');
  await assertRefused(finaliseMonth(chain, JANUARY), 'PAYROLL_MONTH_RUNNING');
});

test('an unpaired punch blocks finalising until it is resolved', async () => {
  const chain = await createTestChain();
  await recordPunchAt(chain, 'in', '2027-01-08 14:00');
  await assertRefused(finaliseJanuary(chain), 'PAYROLL_UNPAIRED_PUNCH');
  const { unpairedShifts } = await chain.owner.query('getPayroll', { month: JANUARY });
  await chain.owner.execute('dismissPunch', { punchId: unpairedShifts[0].id, reason: 'Day off' });
  await finaliseJanuary(chain);
  assert.equal((await chain.owner.query('getPayroll', { month: JANUARY })).period.finalisedByName, 'Zhou Wei');
});

test('a total other than the confirmed one is refused', async () => {
  const { chain } = await createCoachedHour();
  setHallTime(chain, '2027-02-01 12:00');
  await assert.rejects(chain.owner.execute('finalisePayroll', { month: JANUARY, expectedTotal: '0.00' }), {
    reason: 'PAYROLL_CHANGED',
    values: { amount: '36.00' },
  });
});

test('the first payroll is due once the month in which the store opened has ended', async () => {
  const chain = await createTestChain();
  const getDueMonth = async (month) => (await chain.owner.query('getPayroll', { month })).dueMonth;
  assert.equal(await getDueMonth(JANUARY), null);
  setHallTime(chain, '2027-02-01 12:00');
  assert.equal(await getDueMonth(FEBRUARY), JANUARY);
});

test('a month is finalised once', async () => {
  const { chain } = await createCoachedHour();
  await finaliseJanuary(chain);
  await assertRefused(finaliseMonth(chain, JANUARY), 'PAYROLL_FINALISED');
});

test('a month cannot be skipped', async () => {
  const { chain } = await createCoachedHour();
  await finaliseJanuary(chain);
  setHallTime(chain, '2027-04-02 12:00');
  await assertRefused(finaliseMonth(chain, '2027-03'), 'PAYROLL_OUT_OF_ORDER');
});

test('a finalised month takes no deduction and no change of base pay', async () => {
  const { chain } = await createCoachedHour();
  await finaliseJanuary(chain);
  const deduction = { userId: chain.coach.id, month: JANUARY, amount: '80', reason: 'Broken cue' };
  await assertRefused(chain.owner.execute('addDeduction', deduction), 'PAYROLL_FINALISED');
  await assertRefused(saveBasePay(chain, chain.coach, 'monthly', '1', '2027-01-31'), 'PAYROLL_FINALISED');
});

test('finalising tells those who are paid', async () => {
  const { chain } = await createCoachedHour();
  await finaliseJanuary(chain);
  const listRoutes = async ({ id }) =>
    (await chain.documents.list({ path: `users/${id}/inbox` })).map((message) => message.route);
  assert.deepEqual([await listRoutes(chain.coach), await listRoutes(chain.cashier)], [['/my-pay?month=2027-01'], []]);
});

test('a reversal after finalising leaves the payslip as it was', async () => {
  const { chain, sessionId } = await createCoachedHour();
  await finaliseJanuary(chain);
  const expectedLine = await getLine(chain, chain.coach);
  await reverseBill(chain, sessionId);
  assert.deepEqual(await getLine(chain, chain.coach), expectedLine);
});

test('a reversal after finalising is taken back in the next month, at the rate that was paid', async () => {
  const { chain, sessionId } = await createCoachedHour();
  await finaliseJanuary(chain);
  await chain.owner.execute('saveCommissionRule', { basis: 'service_revenue', rate: '50' });
  await reverseBill(chain, sessionId);
  assert.equal(await getCommission(chain, FEBRUARY), '-36.00');
});

test('a late reversal is taken back only once', async () => {
  const { chain, sessionId } = await createCoachedHour();
  await finaliseJanuary(chain);
  setHallTime(chain, '2027-03-01 12:00');
  await reverseBill(chain, sessionId);
  await finaliseMonth(chain, FEBRUARY);
  assert.deepEqual([await getCommission(chain, FEBRUARY), await getCommission(chain, '2027-03')], ['-36.00', '0.00']);
});

test('a reversal two finalised months later still reaches the next payroll', async () => {
  const { chain, sessionId } = await createCoachedHour();
  await finaliseJanuary(chain);
  setHallTime(chain, '2027-03-01 12:00');
  await finaliseMonth(chain, FEBRUARY);
  await reverseBill(chain, sessionId);
  const { adjustments } = await getLine(chain, chain.coach, '2027-03');
  assert.deepEqual(
    adjustments.map(({ month, total }) => [month, total]),
    [[JANUARY, '-36.00']],
  );
});

test('a shift corrected after finalising is paid in the next month', async () => {
  const chain = await createTestChain();
  await saveBasePay(chain, chain.coach, 'hourly', '30', '2027-01-01');
  await finaliseJanuary(chain);
  await decideRequest(chain, await requestCorrection(chain, 'in', '2027-01-30 14:00'));
  await decideRequest(chain, await requestCorrection(chain, 'out', '2027-01-30 18:00'));
  assert.equal((await getLine(chain, chain.coach, FEBRUARY)).base, '120.00');
});

test('unpaid leave approved two finalised months later is deducted in the next', async () => {
  const chain = await createTestChain();
  await saveBasePay(chain, chain.coach, 'monthly', '3100', '2027-01-01');
  const request = await requestLeaveDates(chain, '2027-01-20', '2027-01-20', { isPaid: false });
  await finaliseJanuary(chain);
  setHallTime(chain, '2027-03-01 12:00');
  await finaliseMonth(chain, FEBRUARY);
  await decideRequest(chain, request);
  assert.equal((await getLine(chain, chain.coach, '2027-03')).deductions, '100.00');
});

test("a manager cannot read anyone else's pay or services", async () => {
  const { chain } = await createCoachedHour();
  for (const queryName of ['getPayroll', 'getPayslip', 'listCoachServices', 'getPaySettings']) {
    await assertRefused(
      chain.manager.query(queryName, { month: JANUARY, userId: chain.coach.id }),
      'PERMISSION_DENIED',
    );
  }
});

test('a manager cannot set pay', async () => {
  const chain = await createTestChain();
  const input = { userId: chain.coach.id, basis: 'monthly', amount: '1', effectiveDate: '2027-01-01' };
  await assertRefused(chain.manager.execute('saveBasePay', input), 'PERMISSION_DENIED');
});

test('a holder of payroll.manage who is not the owner cannot set their own pay', async () => {
  const chain = await createTestChain();
  const { roleId } = await chain.owner.execute('saveRole', { name: 'Accountant', permissions: ['payroll.manage'] });
  const { id: userId } = chain.cashier;
  await chain.owner.execute('updateStaff', { userId, name: 'Li Na', roleId, storeIds: [chain.storeId] });
  const accountant = await loadStaffActor(chain.services, chain.chainId, userId);
  const payRate = { basis: 'monthly', amount: '9000', effectiveDate: '2027-01-01' };
  await accountant.execute('saveBasePay', { userId: chain.coach.id, ...payRate });
  await assertRefused(accountant.execute('saveBasePay', { userId, ...payRate }), 'PERMISSION_DENIED');
});

test('the audit log holds no pay figure', async () => {
  const chain = await createTestChain();
  await saveBasePay(chain, chain.coach, 'monthly', '4321.77', '2027-01-01');
  await chain.owner.execute('addDeduction', { userId: chain.coach.id, month: JANUARY, amount: '87.65', reason: 'Cue' });
  assert.doesNotMatch(JSON.stringify(await chain.documents.list({ path: 'auditLog' })), /4321\.77|87\.65/);
});

test('a coach who was switched off stays off after being deactivated and reactivated', async () => {
  const chain = await createTestChain();
  const userId = chain.coach.id;
  await chain.owner.execute('saveCoach', { userId, rate: '120' });
  await chain.owner.execute('deactivateStaff', { userId });
  await chain.owner.execute('saveCoach', { userId, rate: '120', active: false });
  await chain.owner.execute('reactivateStaff', { userId });
  assert.equal((await chain.documents.get(`coaches/${userId}`)).active, false);
});
