import { addMonths, getMonth, getStoreDate } from '../../domain/time.js';
import { createEmptyChainLogin, pressButtonsContaining, scrollToEnd } from '../scripts/support/sceneSteps.js';

function getLastMonth({ stores, now }) {
  return addMonths(getMonth(getStoreDate(stores.riverside, now)), -1);
}

const payroll = { login: 'owner', route: '/payroll' };
const payslip = { login: 'owner', route: (demo) => `/payroll/${demo.staff.coach.id}?month=${getLastMonth(demo)}` };
const paySettings = { login: 'owner', route: (demo) => `/pay-settings/${demo.staff.cashier.id}` };
const coachSettings = { login: 'owner', route: (demo) => `/pay-settings/${demo.staff.secondCoach.id}` };

export const scenes = [
  { name: 'pay-payroll', ...payroll },
  { name: 'pay-payroll-ready', ...payroll, prepare: pressButtonsContaining('Previous month') },
  { name: 'pay-payroll-finalise', ...payroll, prepare: pressButtonsContaining('Previous month', /^Finalise/) },
  { name: 'pay-payroll-resolve', ...payroll, prepare: pressButtonsContaining(/no clock-out/) },
  { name: 'pay-payroll-staff', ...payroll, prepare: (page) => scrollToEnd(page, 'Total payroll') },
  {
    name: 'pay-payroll-empty',
    ...payroll,
    login: createEmptyChainLogin('owner'),
    prepare: pressButtonsContaining('Previous month'),
  },
  { name: 'pay-payroll-wide', ...payroll, width: 1280, prepare: pressButtonsContaining('Previous month', /Lin Feng/) },
  { name: 'pay-payslip', ...payslip },
  { name: 'pay-payslip-services', ...payslip, prepare: pressButtonsContaining(/services/) },
  { name: 'pay-payslip-shifts', ...payslip, prepare: pressButtonsContaining(/shifts/) },
  { name: 'pay-payslip-deduction', ...payslip, prepare: pressButtonsContaining('Add deduction') },
  { name: 'pay-mine', login: 'secondCoach', route: '/my-pay' },
  { name: 'pay-mine-empty', login: 'coach', route: '/my-pay?month=2020-01' },
  { name: 'pay-settings', ...paySettings },
  { name: 'pay-settings-base', ...paySettings, prepare: pressButtonsContaining('Change base pay') },
  { name: 'pay-settings-price', ...coachSettings, prepare: pressButtonsContaining(/^Coach price/) },
  { name: 'pay-settings-rule', ...coachSettings, prepare: pressButtonsContaining(/^Commission/) },
];
