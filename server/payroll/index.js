import { addDeduction, removeDeduction } from './deductions.js';
import { finalisePayroll } from './finalisePayroll.js';
import { getPayroll, getPayslip, listCoachServices } from './payrollQueries.js';
import { getPaySettings, removeBasePay, removeCommissionRule, saveBasePay, saveCommissionRule } from './paySettings.js';
import { saveCoach } from './saveCoach.js';

export const commands = {
  saveCoach,
  saveBasePay,
  removeBasePay,
  saveCommissionRule,
  removeCommissionRule,
  addDeduction,
  removeDeduction,
  finalisePayroll,
};
export const queries = { getPaySettings, getPayroll, getPayslip, listCoachServices };
