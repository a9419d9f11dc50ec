import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateCommission } from '../../domain/payroll/commission.js';
import { calculateEarnings } from '../../domain/payroll/payrollLine.js';
import { saveCommissionRuleSchema } from '../../domain/payroll/schemas.js';
import { validateInput } from '../../domain/schemas.js';

function buildRate(basis, amount, effectiveDate = '2026-01-01') {
  return { basis, amount, effectiveDate };
}

function calculateComponents({ month = '2027-01', payRates, lastPaidDate = null, shifts = [], leaves = [] }) {
  const terms = { payRates, lastPaidDate, commissionRule: null };
  return calculateEarnings({ month, terms, activity: { shifts, leaves, deductions: [] } }).components;
}

function listRuleReasons(basis, rate) {
  return validateInput(saveCommissionRuleSchema, { basis, rate }).issues.map((issue) => issue.reason);
}

test('a whole month pays the monthly amount, whatever its length', () => {
  for (const month of ['2027-01', '2027-02', '2028-02', '2027-04']) {
    assert.equal(calculateComponents({ month, payRates: [buildRate('monthly', '5000.00')] }).base, '5000.00');
  }
});

test('a joiner is paid by calendar day from their first day', () => {
  assert.equal(calculateComponents({ payRates: [buildRate('monthly', '5000.00', '2027-01-22')] }).base, '1612.90');
});

test('a leaver is paid up to and including their last day', () => {
  const payRates = [buildRate('monthly', '6200.00')];
  assert.equal(calculateComponents({ payRates, lastPaidDate: '2027-01-10' }).base, '2000.00');
});

test('a pay rate that starts next month pays nothing yet', () => {
  assert.equal(calculateComponents({ payRates: [buildRate('monthly', '5000.00', '2027-02-01')] }).base, '0.00');
});

test('after a change from hourly to monthly pay, only the earlier shifts are paid by the hour', () => {
  const payRates = [buildRate('hourly', '30.00'), buildRate('monthly', '3100.00', '2027-01-22')];
  const shifts = [
    { date: '2027-01-21', minutes: 90 },
    { date: '2027-01-22', minutes: 480 },
  ];
  assert.equal(calculateComponents({ payRates, shifts }).base, '1045.00');
});

test('paid leave counts 8 hours a day of hourly pay', () => {
  const leaves = [{ startDate: '2027-01-04', endDate: '2027-01-05', isPaid: true }];
  assert.equal(calculateComponents({ payRates: [buildRate('hourly', '25.00')], leaves }).base, '400.00');
});

test('paid leave leaves monthly pay as it is', () => {
  const leaves = [{ startDate: '2027-01-04', endDate: '2027-01-05', isPaid: true }];
  const { base, deductions } = calculateComponents({ payRates: [buildRate('monthly', '3100.00')], leaves });
  assert.deepEqual([base, deductions], ['3100.00', '0.00']);
});

test('unpaid leave across two months deducts only the days of each', () => {
  const terms = {
    payRates: [buildRate('monthly', '8680.00')],
    leaves: [{ startDate: '2027-01-30', endDate: '2027-02-01', isPaid: false }],
  };
  assert.equal(calculateComponents({ month: '2027-01', ...terms }).deductions, '560.00');
  assert.equal(calculateComponents({ month: '2027-02', ...terms }).deductions, '310.00');
});

test('a whole month of unpaid leave deducts exactly the monthly amount', () => {
  const leaves = [{ startDate: '2027-01-01', endDate: '2027-01-31', isPaid: false }];
  assert.equal(calculateComponents({ payRates: [buildRate('monthly', '5000.00')], leaves }).deductions, '5000.00');
});

test('unpaid leave deducts nothing from hourly pay', () => {
  const leaves = [{ startDate: '2027-01-04', endDate: '2027-01-05', isPaid: false }];
  assert.equal(calculateComponents({ payRates: [buildRate('hourly', '25.00')], leaves }).deductions, '0.00');
});

test('commission by hours is the rate for each billed hour', () => {
  assert.equal(calculateCommission({ basis: 'service_hours', rate: '40.00' }, { billedMinutes: 95 }).amount, '63.33');
});

test('commission by revenue is rounded half up', () => {
  assert.equal(calculateCommission({ basis: 'service_revenue', rate: '12.50' }, { revenueCents: 100 }).amount, '0.13');
});

test('a percentage cannot exceed 100, while an hourly commission can', () => {
  assert.deepEqual(listRuleReasons('service_revenue', '100.01'), ['COMMISSION_OVER_100']);
  assert.deepEqual(listRuleReasons('service_hours', '150'), []);
});

test('a commission rate that is not a number is refused as such', () => {
  assert.deepEqual(listRuleReasons('service_revenue', 'lots'), ['INVALID_AMOUNT']);
});
