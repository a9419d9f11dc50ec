import { isPaused } from '../../../domain/sessions/session.js';
import { defineAction, listSessions } from './defineAction.js';

const MAX_UNSETTLED_SESSIONS = 10;

function listFreeTables({ tables, sessions }) {
  return tables.filter((table) => !sessions.some((session) => session.tableId === table.id));
}

function listTableSessions({ sessions }) {
  return sessions.filter((session) => session.tableId);
}

export function listLines({ sessions }, kind) {
  return sessions.flatMap((session) =>
    session.lines.filter((line) => line.kind === kind).map((line) => ({ session, line })),
  );
}

function transferSession(view, session) {
  const table = view.random.pick(listFreeTables(view));
  return table && view.sessionCommands.transferSession(session, table);
}

function setSessionMember({ sessionCommands, random, environment }, session) {
  const { id, name } = random.pick(environment.members);
  return sessionCommands.setSessionMember(session, { id, name, tierName: null, discountPct: '0.00' });
}

function startCoach({ sessionCommands, store }, session) {
  return sessionCommands.startCoach(session, { id: store.coachId, name: 'Coach', rateCentsPerHour: 12500 });
}

export const sessionActions = [
  defineAction(14, listFreeTables, ({ sessionCommands }, table) => sessionCommands.openSession(table)),
  {
    weight: 4,
    runAction: ({ sessionCommands, sessions }) =>
      sessions.length < MAX_UNSETTLED_SESSIONS && sessionCommands.createRetailSession(),
  },
  defineAction(30, listSessions, ({ sessionCommands, random, goods }, session) =>
    sessionCommands.addGoodsLine(session, random.pick(goods)),
  ),
  defineAction(
    4,
    (view) => listLines(view, 'goods'),
    ({ sessionCommands }, { session, line }) =>
      sessionCommands.removeGoodsLine(session, line, { reason: 'Not served' }),
  ),
  defineAction(3, listTableSessions, ({ sessionCommands }, session) => sessionCommands.pauseSession(session)),
  defineAction(2, listSessions, ({ sessionCommands }, session) => sessionCommands.holdSession(session)),
  defineAction(
    4,
    ({ sessions }) => sessions.filter(isPaused),
    ({ sessionCommands }, session) => sessionCommands.resumeSession(session),
  ),
  defineAction(3, listTableSessions, transferSession),
  defineAction(1, listTableSessions, ({ sessionCommands }, session) =>
    sessionCommands.detachSessionFromTable(session, 'Pays later'),
  ),
  defineAction(9, listSessions, setSessionMember),
  defineAction(2, listTableSessions, startCoach),
  defineAction(
    1,
    (view) => listLines(view, 'coach'),
    ({ sessionCommands }, { session, line }) => sessionCommands.stopCoach(session, line),
  ),
].map((action) => ({ ...action, isQueued: true }));
