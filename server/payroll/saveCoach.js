import { toCents } from '../../domain/money.js';
import { buildPriceHistory } from '../../domain/priceHistory.js';
import { saveCoachSchema } from '../../domain/payroll/schemas.js';
import { queryStores } from '../../domain/queries/core.js';

/** `isOffered` keeps the choice made here while the user is deactivated; `active` is what the counter reads. */
async function handleSaveCoach({ documents, now }, { userId, rate, active }) {
  const user = await documents.getRequired(`users/${userId}`);
  const storeIds = user.allStores ? (await documents.list(queryStores())).map((store) => store.id) : user.storeIds;
  const prices = { rateCentsPerHour: toCents(rate) };
  documents.set(`coaches/${userId}`, {
    name: user.name,
    storeIds,
    ...prices,
    priceHistory: buildPriceHistory(await documents.get(`coaches/${userId}`), prices, now),
    isOffered: active,
    active: active && user.active,
  });
}

export const saveCoach = { access: 'payroll.manage', schema: saveCoachSchema, handler: handleSaveCoach };
