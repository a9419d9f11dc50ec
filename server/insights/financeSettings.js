import { saveSharesSchema, saveTaxSettingsSchema } from '../../domain/insights/schemas.js';
import { addMonths, getMonth, getStoreDate } from '../../domain/time.js';
import { generateFinanceInsights } from './generateInsights.js';

/** Proposals start with the month before the settings were first saved. */
async function saveSettings({ documents, store, now }, changes) {
  const path = `financeSettings/${store.id}`;
  if (await documents.get(path)) documents.update(path, changes);
  else
    documents.create(path, {
      storeId: store.id,
      shares: null,
      tax: null,
      firstMonth: addMonths(getMonth(getStoreDate(store, now)), -1),
      ...changes,
    });
}

function defineSettingsCommand(schema, toChanges) {
  return {
    access: 'payroll.manage',
    schema,
    handler: (context, input) => saveSettings(context, toChanges(input)),
    complete: (context, { storeId }) => generateFinanceInsights(context, storeId),
  };
}

export const saveRevenueShares = defineSettingsCommand(saveSharesSchema, ({ shares }) => ({ shares }));
export const saveTaxSettings = defineSettingsCommand(saveTaxSettingsSchema, ({ storeId, ...tax }) => ({ tax }));
