// An unpaired punch blocks payroll, and after 7 days no correction can be requested. These commands resolve it.
import { assertPunchInPast } from '../../domain/attendance/requestRules.js';
import { completeShiftSchema, dismissPunchSchema } from '../../domain/attendance/schemas.js';
import { isMissingPunch, pairPunches } from '../../domain/attendance/shifts.js';
import { DomainError } from '../../domain/errors.js';
import { queryPunches } from '../../domain/queries/attendance.js';
import { addDays, getTimestamp } from '../../domain/time.js';
import { assertCanEditPay } from '../payroll/payAccess.js';
import { createPunch, voidPunch } from './punches.js';

async function loadUnpairedPunch({ documents, user, now }, punchId) {
  const punch = await documents.getRequired(`punches/${punchId}`);
  const { userId, businessDate } = punch;
  assertCanEditPay(user, userId);
  const nearbyPunches = await documents.list(
    queryPunches({ userId, startDate: addDays(businessDate, -2), endDate: addDays(businessDate, 2) }),
  );
  if (!pairPunches(nearbyPunches, now).some((shift) => shift.id === punchId && isMissingPunch(shift))) {
    throw new DomainError('PUNCH_ALREADY_CORRECTED', `punch ${punchId} is not unpaired`);
  }
  return { punch, nearbyPunches };
}

async function handleDismissPunch(context, { punchId }) {
  await loadUnpairedPunch(context, punchId);
  voidPunch(context, punchId);
}

async function handleCompleteShift(context, { punchId, date, time }) {
  const { punch, nearbyPunches } = await loadUnpairedPunch(context, punchId);
  const store = await context.documents.getRequired(`stores/${punch.storeId}`);
  const at = getTimestamp({ date, time, timezone: store.timezone });
  assertPunchInPast(at, context.now);

  const { userId, userName } = punch;
  const missingPunch = { userId, userName, type: punch.type === 'in' ? 'out' : 'in', at, source: 'correction' };
  const isPaired = pairPunches([...nearbyPunches, missingPunch], context.now).some(
    ({ status, clockIn, clockOut }) => status === 'complete' && [clockIn.id, clockOut.id].includes(punchId),
  );
  if (!isPaired) {
    throw new DomainError('PUNCH_DOES_NOT_PAIR', `at ${at} does not pair with punch ${punchId}`, { field: 'time' });
  }
  createPunch(context, { store, ...missingPunch });
}

export const dismissPunch = { access: 'payroll.manage', schema: dismissPunchSchema, handler: handleDismissPunch };
export const completeShift = { access: 'payroll.manage', schema: completeShiftSchema, handler: handleCompleteShift };
