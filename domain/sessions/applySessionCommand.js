import { DomainError } from '../errors.js';
import { startCoach, stopCoach } from './coachLineChanges.js';
import { addGoodsLine, removeGoodsLine } from './goodsLineChanges.js';
import { buildSession } from './session.js';
import {
  assertTableAvailable,
  detachSessionFromTable,
  holdSession,
  pauseSession,
  resumeSession,
  transferSession,
} from './timerChanges.js';

const MAX_APPLIED_REQUEST_IDS = 1000;

/** A member's own coupon leaves the bill with them. */
function setSessionMember(session, { member }) {
  const memberId = member?.id ?? null;
  const keepsCoupon = !session.coupon?.memberId || session.coupon.memberId === memberId;
  return { ...session, memberId, member: member ?? null, coupon: keepsCoupon ? session.coupon : null };
}

function setSessionPackage(session, { sessionPackage }) {
  if (!session.hasTableTime) throw new DomainError('NOT_ON_TABLE', `session ${session.id} is a retail session`);
  return { ...session, package: sessionPackage ?? null };
}

function createRetailSession(_, { sessionId, store, openedBy, occurredAt }) {
  return buildSession({ id: sessionId, store, table: null, startedAt: occurredAt, openedBy });
}

function openSession(_, change) {
  const { requestId, sessionId, store, table, openedBy, occurredAt } = change;
  assertTableAvailable(table, occurredAt);
  const emptySession = buildSession({ id: sessionId, store, table, startedAt: occurredAt, openedBy });
  const session = setSessionPackage(setSessionMember(emptySession, change), change);
  return change.coach ? startCoach(session, { ...change, lineId: requestId }) : session;
}

const CHANGES = {
  openSession,
  createRetailSession,
  addGoodsLine,
  removeGoodsLine,
  pauseSession,
  resumeSession,
  holdSession,
  transferSession,
  detachSessionFromTable,
  startCoach,
  stopCoach,
  setSessionMember,
  setSessionPackage,
};

export function isCreationCommand(commandName) {
  return commandName === 'openSession' || commandName === 'createRetailSession';
}

/**
 * Returns the session after one queued command, or throws a DomainError. `session` is null for a creation command.
 * `records` holds what the input's ids name (`store`, `openedBy`, `table`, `goods`, `coach`, `member`,
 * `sessionPackage`): the server loads them, and the app passes its cached copies.
 */
export function applySessionCommand(session, { commandName, requestId, input, records }) {
  const nextSession = CHANGES[commandName](session, { ...input, ...records, requestId });
  const appliedRequestIds = [...nextSession.appliedRequestIds, requestId].slice(-MAX_APPLIED_REQUEST_IDS);
  return { ...nextSession, appliedRequestIds };
}
