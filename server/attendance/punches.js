import { pairPunches } from '../../domain/attendance/shifts.js';
import { queryPunches } from '../../domain/queries/attendance.js';
import { addDays, getStoreDate } from '../../domain/time.js';
import { collectDocuments } from '../core/collectDocuments.js';

export function createPunch({ documents, services }, { store, userId, userName, type, at, source }) {
  const id = services.generateId();
  const businessDate = getStoreDate(store, at);
  documents.create(`punches/${id}`, {
    userId,
    userName,
    storeId: store.id,
    type,
    at,
    businessDate,
    source,
    isVoid: false,
  });
  return id;
}

/** A void punch stays on record and forms no shift. */
export function voidPunch({ documents }, punchId) {
  documents.update(`punches/${punchId}`, { isVoid: true });
}

/** The shifts that start from `startDate` to `endDate`, of one user or of all. */
export async function loadShifts({ documents, now }, { userId, startDate, endDate }) {
  // The neighbouring dates hold the other punch of a shift that crosses the start of a business day.
  const punches = await collectDocuments(
    documents,
    queryPunches({ userId, startDate: addDays(startDate, -1), endDate: addDays(endDate, 1) }),
  );
  return pairPunches(punches, now).filter(({ date }) => date >= startDate && date <= endDate);
}
