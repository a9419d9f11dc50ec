import { recordPunchSchema } from '../../domain/attendance/schemas.js';
import { isOnShift } from '../../domain/attendance/shifts.js';
import { DomainError } from '../../domain/errors.js';
import { ACCESS } from '../../domain/permissions.js';
import { queryLatestPunch } from '../../domain/queries/attendance.js';
import { createPunch } from './punches.js';

async function handleRecordPunch(context, { type }) {
  const { documents, store, user, now } = context;
  const [latestPunch] = await documents.list(queryLatestPunch({ userId: user.id }));
  const isClockedIn = isOnShift(latestPunch, now);
  if (type === 'in' && isClockedIn) {
    throw new DomainError('ALREADY_CLOCKED_IN', `user ${user.id} has the running punch ${latestPunch.id}`);
  }
  if (type === 'out' && !isClockedIn) throw new DomainError('NOT_CLOCKED_IN', `user ${user.id} has no running shift`);

  // Both punches of a shift belong to the store where it began, so that its manager sees the pair.
  const punchStore = isClockedIn ? await documents.getRequired(`stores/${latestPunch.storeId}`) : store;
  // Punches are ordered by `at`, so two of one user never share it.
  const at = Math.max(now, (latestPunch?.at ?? 0) + 1);
  createPunch(context, { store: punchStore, userId: user.id, userName: user.name, type, at, source: 'clock' });
  return { at };
}

export const recordPunch = { access: ACCESS.staff, schema: recordPunchSchema, handler: handleRecordPunch };
