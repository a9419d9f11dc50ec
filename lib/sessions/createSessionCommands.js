import { applySessionCommand, isCreationCommand } from '../../domain/sessions/applySessionCommand.js';
import { getCommandSubject } from '../../domain/sessions/commandSubject.js';
import { canExtendLine } from '../../domain/sessions/goodsLineChanges.js';
import { getLastTimerEventAt } from '../../domain/sessions/timerChanges.js';

/** The latest timer event that the user could see. Their action follows it, whatever the error of the clock offset. */
function getLastKnownEventAt(session, table) {
  const coachLines = session?.lines.filter(({ kind }) => kind === 'coach') ?? [];
  return Math.max(
    session ? getLastTimerEventAt(session) : 0,
    table?.freedAt ?? 0,
    ...coachLines.map((line) => line.endedAt ?? line.startedAt),
  );
}

/** The table's own `sessionId` does not reflect queued commands, so screens offer only tables that the sessions leave free. */
function toFreeTable(table) {
  return { ...table, sessionId: null };
}

/**
 * Each function stores one command for replay and resolves to the session as the command leaves it. It rejects with a
 * DomainError, and stores nothing, if the command contradicts the session that it was given.
 */
export function createSessionCommands({ commandQueue, serverClock, generateId, store, user }) {
  const creationRecords = {
    store: { id: store.id, timezone: store.timezone },
    openedBy: { id: user.id, name: user.name },
  };

  async function enqueueChange(commandName, session, fields = {}, records = {}) {
    const clockReading = serverClock.getUnverifiedReading();
    const occurredAt = Math.max(serverClock.getNow(), getLastKnownEventAt(session, records.table));
    const input = { storeId: store.id, sessionId: session?.id ?? generateId(), occurredAt, ...fields };
    const command = { commandName, requestId: generateId(), input, records };
    const nextSession = applySessionCommand(session, command);
    await commandQueue.enqueueCommand({
      ...command,
      clockReading,
      createsSession: isCreationCommand(commandName),
      tableLabel: (session ?? nextSession).tableLabel,
      subject: getCommandSubject(session, command),
    });
    return nextSession;
  }

  /** A first line takes the id of its goods, so that two devices adding the same goods extend one line. */
  function getGoodsLineId({ lines }, goods) {
    const extendableLine = lines.find((line) => canExtendLine(line, goods, serverClock.getNow()));
    return extendableLine?.id ?? (lines.some(({ id }) => id === goods.id) ? generateId() : goods.id);
  }

  return {
    openSession: (table) =>
      enqueueChange('openSession', null, { tableId: table.id }, { ...creationRecords, table: toFreeTable(table) }),
    createRetailSession: () => enqueueChange('createRetailSession', null, {}, creationRecords),
    addGoodsLine: (session, goods) =>
      enqueueChange(
        'addGoodsLine',
        session,
        { lineId: getGoodsLineId(session, goods), goodsId: goods.id, qty: 1 },
        { goods },
      ),
    removeGoodsLine: (session, line, { qty = 1, reason = null } = {}) =>
      enqueueChange('removeGoodsLine', session, { lineId: line.id, qty, reason }),
    pauseSession: (session) => enqueueChange('pauseSession', session),
    resumeSession: (session) => enqueueChange('resumeSession', session),
    holdSession: (session) => enqueueChange('holdSession', session),
    transferSession: (session, table) =>
      enqueueChange('transferSession', session, { tableId: table.id }, { table: toFreeTable(table) }),
    detachSessionFromTable: (session, note) => enqueueChange('detachSessionFromTable', session, { note }),
    startCoach: (session, coach) =>
      enqueueChange('startCoach', session, { lineId: generateId(), coachId: coach.id }, { coach }),
    stopCoach: (session, line) => enqueueChange('stopCoach', session, { lineId: line.id }),
    /** `member` has the session's `member` shape; null removes it. */
    setSessionMember: (session, member) =>
      enqueueChange('setSessionMember', session, { memberId: member?.id ?? null }, { member }),
    /** `sessionPackage` is `{ id, name, minutes, price, voucherCode }`; null removes it. */
    setSessionPackage: (session, sessionPackage) =>
      enqueueChange(
        'setSessionPackage',
        session,
        { packageId: sessionPackage?.id ?? null, voucherCode: sessionPackage?.voucherCode ?? null },
        { sessionPackage },
      ),
  };
}
