import { getCommissionRulePath, getPaySettingsPath } from '../../domain/payroll/paths.js';
import {
  paySettingsSchema,
  removeBasePaySchema,
  removeCommissionRuleSchema,
  saveBasePaySchema,
  saveCommissionRuleSchema,
} from '../../domain/payroll/schemas.js';
import { getMonth } from '../../domain/time.js';
import { assertCanEditPay, assertMonthUnlocked, loadLatestPeriod } from './payAccess.js';

/** The user's pay rates without the one that starts on `effectiveDate`, once that date is known to be editable. */
async function loadOtherPayRates({ documents, user }, { userId, effectiveDate }) {
  assertCanEditPay(user, userId);
  await documents.getRequired(`users/${userId}`);
  await assertMonthUnlocked(documents, getMonth(effectiveDate), 'effectiveDate');
  const settings = await documents.get(getPaySettingsPath(userId));
  return (settings?.payRates ?? []).filter((payRate) => payRate.effectiveDate !== effectiveDate);
}

async function handleSaveBasePay(context, input) {
  const { userId, ...payRate } = input;
  const payRates = [...(await loadOtherPayRates(context, input)), payRate].sort((left, right) =>
    left.effectiveDate.localeCompare(right.effectiveDate),
  );
  context.documents.set(getPaySettingsPath(userId), { payRates });
}

async function handleRemoveBasePay(context, input) {
  context.documents.set(getPaySettingsPath(input.userId), { payRates: await loadOtherPayRates(context, input) });
}

async function handleSaveCommissionRule({ documents, user }, rule) {
  assertCanEditPay(user, rule.coachId);
  if (rule.coachId) await documents.getRequired(`users/${rule.coachId}`);
  documents.set(getCommissionRulePath(rule.coachId), rule);
}

function handleRemoveCommissionRule({ documents, user }, { coachId }) {
  assertCanEditPay(user, coachId);
  documents.delete(getCommissionRulePath(coachId));
}

async function handleGetPaySettings({ documents }, { userId }) {
  const [subject, latestPeriod, [settings, coach, ownRule, defaultRule]] = await Promise.all([
    documents.getRequired(`users/${userId}`),
    loadLatestPeriod(documents),
    documents.getAll([
      getPaySettingsPath(userId),
      `coaches/${userId}`,
      getCommissionRulePath(userId),
      getCommissionRulePath(null),
    ]),
  ]);
  return {
    userId,
    userName: subject.name,
    payRates: settings?.payRates ?? [],
    lastFinalisedMonth: latestPeriod?.month ?? null,
    coach,
    ownRule,
    defaultRule,
  };
}

const access = 'payroll.manage';
// The audit log is read without payroll.manage, so it records whose pay changed and not the figures.
const getAuditInput = ({ amount, rate, ...input }) => input;

export const saveBasePay = { access, schema: saveBasePaySchema, handler: handleSaveBasePay, getAuditInput };
export const removeBasePay = { access, schema: removeBasePaySchema, handler: handleRemoveBasePay };
export const saveCommissionRule = {
  access,
  schema: saveCommissionRuleSchema,
  handler: handleSaveCommissionRule,
  getAuditInput,
};
export const removeCommissionRule = { access, schema: removeCommissionRuleSchema, handler: handleRemoveCommissionRule };
export const getPaySettings = { access, schema: paySettingsSchema, handler: handleGetPaySettings };
