import { addDays, addMonths, getMonth, getStoreDate } from '../../../domain/time.js';

const EMPLOYMENT_DAY_COUNT = 460;
const BASE_PAY = {
  manager: { basis: 'monthly', amount: '8500' },
  areaManager: { basis: 'monthly', amount: '9800' },
  cashier: { basis: 'monthly', amount: '5200' },
  secondCashier: { basis: 'hourly', amount: '28' },
  coach: { basis: 'monthly', amount: '3500' },
  secondCoach: { basis: 'hourly', amount: '24' },
};
const COACH_PRICES = { coach: '120', secondCoach: '98' };

/** Base pay with one raise, coach prices, and commission rules. */
export async function seedPay({ staff, stores, now }) {
  const { owner } = staff;
  const today = getStoreDate(stores.riverside, now);
  const effectiveDate = addDays(today, -EMPLOYMENT_DAY_COUNT);
  for (const [key, payRate] of Object.entries(BASE_PAY)) {
    await owner.execute('saveBasePay', { userId: staff[key].id, effectiveDate, ...payRate });
  }
  await owner.execute('saveBasePay', {
    userId: staff.cashier.id,
    basis: 'monthly',
    amount: '5600',
    effectiveDate: `${addMonths(getMonth(today), -1)}-16`,
  });
  for (const [key, rate] of Object.entries(COACH_PRICES)) {
    await owner.execute('saveCoach', { userId: staff[key].id, rate });
  }
  await owner.execute('saveCommissionRule', { basis: 'service_revenue', rate: '30' });
  await owner.execute('saveCommissionRule', { coachId: staff.secondCoach.id, basis: 'service_hours', rate: '32' });
}
