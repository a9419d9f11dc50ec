import { getPairingRange, listShiftsInRange } from '../../domain/attendance/shifts.js';
import { queryPunches } from '../../domain/queries/attendance.js';
import { getStoreDate } from '../../domain/time.js';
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

/** The shifts that start within `range`, of one user, of one store or of the whole chain. */
export async function loadShifts({ documents, now }, { userId, storeId, ...range }) {
  const punches = await collectDocuments(documents, queryPunches({ userId, storeId, ...getPairingRange(range) }));
  return listShiftsInRange(punches, range, now);
}
