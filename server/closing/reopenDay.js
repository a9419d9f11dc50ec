import { assertDateClosable } from '../../domain/closing/closableDates.js';
import { getClosedDatesPath, getDailyClosePath, getPendingClosePath } from '../../domain/closing/paths.js';
import { reopenDaySchema } from '../../domain/closing/schemas.js';
import { DomainError } from '../../domain/errors.js';
import { getCloseMarkerPath } from '../../domain/paths.js';
import { ACCESS } from '../../domain/permissions.js';
import { getMonth, getStoreDate } from '../../domain/time.js';

async function handleReopenDay({ documents, requestId, store, user, now }, { storeId, date, reason }) {
  assertDateClosable(date, getStoreDate(store, now));
  const [marker, dailyClose] = await documents.getAll([
    getCloseMarkerPath(storeId, date),
    getDailyClosePath(storeId, date),
  ]);
  if (!marker) throw new DomainError('DAY_NOT_CLOSED', `date ${date} is not closed (storeId=${storeId})`, { date });

  documents.create(`dayReopenings/${requestId}`, {
    storeId,
    date,
    reason,
    at: now,
    byUserId: user.id,
    byUserName: user.name,
    previousClose: dailyClose,
  });
  documents.delete(getCloseMarkerPath(storeId, date));
  documents.delete(getPendingClosePath(storeId, date));
  documents.delete(getDailyClosePath(storeId, date));
  if (dailyClose) documents.increment(getClosedDatesPath(storeId, getMonth(date)), { [date]: -1 });
}

export const reopenDay = { access: ACCESS.owner, schema: reopenDaySchema, handler: handleReopenDay };
