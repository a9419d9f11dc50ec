import { addMonths, getMonth, getStoreDate } from '../../domain/time.js';
import { pressButtonsContaining } from '../scripts/support/sceneSteps.js';

/** A `prepare` step that presses the last button with each name, in order. */

function getLastMonth({ stores, now }) {
  return addMonths(getMonth(getStoreDate(stores.riverside, now)), -1);
}

async function scrollToEnd(page, text) {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 3000);
}

async function openClosedDay(page, { documents, stores }) {
  const closes = await documents.list({ path: 'dailyCloses', orderBy: [['date', 'desc']], limit: 9 });
  const { date } = closes.find(({ storeId }) => storeId === stores.riverside.id);
  await pressButtonsContaining('Choose a day')(page);
  await page.locator(`[data-testid$="day_${date}"]`).click();
}

const attendance = { login: 'coach', route: '/attendance' };
const team = { login: 'manager', route: '/team-attendance' };
const payroll = { login: 'owner', route: '/payroll' };
const payslip = { login: 'owner', route: (demo) => `/payroll/${demo.staff.coach.id}?month=${getLastMonth(demo)}` };
const paySettings = { login: 'owner', route: (demo) => `/pay-settings/${demo.staff.cashier.id}` };
const coachSettings = { login: 'owner', route: (demo) => `/pay-settings/${demo.staff.secondCoach.id}` };
const cashShift = { login: 'cashier', route: '/cash-shift' };
const dailyClose = { login: 'manager', route: '/daily-close' };

export const scenes = [
  { name: 'attendance', ...attendance },
  { name: 'attendance-shifts', ...attendance, prepare: (page) => scrollToEnd(page, 'Shifts') },
  { name: 'attendance-shift', ...attendance, prepare: pressButtonsContaining(/On shift since/) },
  { name: 'attendance-correction', ...attendance, prepare: pressButtonsContaining('Correct a punch', 'Send request') },
  { name: 'attendance-leave', ...attendance, prepare: pressButtonsContaining('Request leave') },
  {
    name: 'attendance-requests',
    ...attendance,
    prepare: (page) => page.getByRole('radio', { name: 'Requests' }).click(),
  },
  { name: 'attendance-empty', login: 'owner', route: '/attendance' },
  { name: 'attendance-team', ...team },
  { name: 'attendance-team-wide', ...team, width: 1280, prepare: pressButtonsContaining(/^Sun Hao/) },
  {
    name: 'attendance-review',
    login: 'manager',
    route: '/approvals',
    prepare: pressButtonsContaining(/Sun Hao.*Punch correction/s),
  },

  { name: 'pay-payroll', ...payroll },
  { name: 'pay-payroll-ready', ...payroll, prepare: pressButtonsContaining('Previous month') },
  { name: 'pay-payroll-finalise', ...payroll, prepare: pressButtonsContaining('Previous month', /^Finalise/) },
  { name: 'pay-payroll-resolve', ...payroll, prepare: pressButtonsContaining(/no clock-out/) },
  { name: 'pay-payroll-wide', ...payroll, width: 1280, prepare: pressButtonsContaining('Previous month', /Lin Feng/) },
  { name: 'pay-payslip', ...payslip },
  { name: 'pay-payslip-services', ...payslip, prepare: pressButtonsContaining(/services/) },
  { name: 'pay-payslip-deduction', ...payslip, prepare: pressButtonsContaining('Add deduction') },
  { name: 'pay-mine', login: 'secondCoach', route: '/my-pay' },
  { name: 'pay-mine-empty', login: 'coach', route: '/my-pay?month=2020-01' },
  { name: 'pay-settings', ...paySettings },
  { name: 'pay-settings-base', ...paySettings, prepare: pressButtonsContaining('Change base pay') },
  { name: 'pay-settings-price', ...coachSettings, prepare: pressButtonsContaining(/^Coach price/) },
  { name: 'pay-settings-rule', ...coachSettings, prepare: pressButtonsContaining(/^Commission/) },

  { name: 'closing-cash', ...cashShift },
  { name: 'closing-cash-pay-out', ...cashShift, prepare: pressButtonsContaining('Pay out') },
  { name: 'closing-cash-count', ...cashShift, prepare: pressButtonsContaining('Count and hand over') },
  { name: 'closing-cash-counted', ...cashShift, prepare: pressButtonsContaining(/short/) },
  { name: 'closing-cash-empty', login: 'areaManager', route: '/cash-shift' },
  { name: 'closing-day', ...dailyClose },
  { name: 'closing-day-end', ...dailyClose, prepare: (page) => scrollToEnd(page, 'Exceptions by staff') },
  { name: 'closing-day-exceptions', ...dailyClose, prepare: pressButtonsContaining(/Pay-out/) },
  { name: 'closing-day-confirm', ...dailyClose, prepare: pressButtonsContaining(/^Close \w/) },
  { name: 'closing-day-calendar', ...dailyClose, prepare: pressButtonsContaining('Choose a day') },
  { name: 'closing-day-closed', login: 'owner', route: '/daily-close', prepare: openClosedDay },
  { name: 'closing-day-wide', ...dailyClose, width: 1280 },
];
