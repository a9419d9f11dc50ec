import { assertCorrectable, assertLeaveAllowed } from '../../domain/attendance/requestRules.js';
import { requestCorrectionSchema, requestLeaveSchema } from '../../domain/attendance/schemas.js';
import { countShiftMinutes } from '../../domain/attendance/shifts.js';
import { DomainError } from '../../domain/errors.js';
import { ACCESS } from '../../domain/permissions.js';
import { queryLeaveRequests, queryPunches } from '../../domain/queries/attendance.js';
import { queryRequests } from '../../domain/queries/core.js';
import { getStoreDate, getTimestamp } from '../../domain/time.js';
import { createRequest } from '../approvals/createRequest.js';
import { createPunch, voidPunch } from './punches.js';

function listDayPunches({ documents }, userId, businessDate) {
  return documents.list(queryPunches({ userId, startDate: businessDate, endDate: businessDate }));
}

function assertMinuteUnused(at, otherPunches) {
  if (otherPunches.some((punch) => countShiftMinutes(Math.min(at, punch.at), Math.max(at, punch.at)) === 0)) {
    throw new DomainError('PUNCH_EXISTS', `a punch or pending correction exists in the minute of ${at}`, {
      field: 'time',
    });
  }
}

async function loadReplacedPunch({ documents, store, user, now }, { replacesPunchId, type }) {
  const punch = await documents.getRequired(`punches/${replacesPunchId}`, { storeId: store.id });
  if (punch.userId !== user.id || punch.type !== type || punch.isVoid) {
    throw new DomainError('NOT_FOUND', `punch ${replacesPunchId} is not a valid "${type}" punch of user ${user.id}`);
  }
  assertCorrectable(punch.at, now);
  return { id: punch.id, at: punch.at };
}

async function handleRequestCorrection(context, input) {
  const { documents, store, user, now } = context;
  const { type, date, time, reason } = input;
  const at = getTimestamp({ date, time, timezone: store.timezone });
  assertCorrectable(at, now);

  const businessDate = getStoreDate(store, at);
  const replacedPunch = input.replacesPunchId && (await loadReplacedPunch(context, input));
  const punches = await listDayPunches(context, user.id, businessDate);
  const pendingRequests = await documents.list(
    queryRequests({ userId: user.id, kind: 'correction', statuses: ['pending'] }),
  );
  assertMinuteUnused(at, [...punches, ...pendingRequests.map((request) => request.payload)]);

  const dayPunches = punches
    .filter((punch) => punch.storeId === store.id)
    .map((punch) => ({ id: punch.id, type: punch.type, at: punch.at }))
    .sort((left, right) => left.at - right.at);
  const payload = { type, at, businessDate, reason, replacedPunch, dayPunches };
  return { requestId: createRequest(context, { kind: 'correction', payload }) };
}

/** The 7-day limit counts from submission, so it is not checked again here. */
async function approveCorrection(context, { userId, userName, payload }) {
  const { type, at, businessDate, replacedPunch } = payload;
  assertMinuteUnused(at, await listDayPunches(context, userId, businessDate));
  if (replacedPunch) {
    const { isVoid } = await context.documents.getRequired(`punches/${replacedPunch.id}`);
    if (isVoid) throw new DomainError('PUNCH_ALREADY_CORRECTED', `punch ${replacedPunch.id} is void`);
    voidPunch(context, replacedPunch.id);
  }
  createPunch(context, { store: context.store, userId, userName, type, at, source: 'correction' });
}

async function handleRequestLeave(context, { storeId, ...leave }) {
  const { documents, store, user, now } = context;
  const otherRequests = await documents.list(
    queryLeaveRequests({ userId: user.id, statuses: ['pending', 'approved'], startDate: leave.startDate }),
  );
  assertLeaveAllowed({
    leave,
    otherLeaves: otherRequests.map((request) => request.payload),
    today: getStoreDate(store, now),
  });
  return { requestId: createRequest(context, { kind: 'leave', payload: leave }) };
}

/** The approved request is itself the record of the leave, so nothing else is written. */
async function approveLeave({ documents }, { userId }) {
  const user = await documents.getRequired(`users/${userId}`);
  if (!user.active) throw new DomainError('LEAVE_USER_INACTIVE', `user ${userId} is deactivated`);
}

export const requestCorrection = {
  access: ACCESS.staff,
  schema: requestCorrectionSchema,
  handler: handleRequestCorrection,
};
export const requestLeave = { access: ACCESS.staff, schema: requestLeaveSchema, handler: handleRequestLeave };

export const correctionRequest = { approve: approveCorrection };
export const leaveRequest = { approve: approveLeave };
