import { REPORT_FLAGS } from '../../domain/ledger/reportFlags.js';
import { SESSION_SUBCOLLECTIONS } from '../../domain/paths.js';
import { queryArchivableEntries, queryArchivableSessions, querySessionRecords } from '../../domain/queries/archive.js';

// A source describes one live collection: `querySpec` finds what is due, `loadRecord` adds a document's subcollections,
// `listDocuments` gives a record's live documents as `[path, document]`, and `getLookupFields` indexes a chunk.

function listDistinct(values) {
  return [...new Set(values.filter(Boolean))];
}

const sessionSource = {
  archivePath: 'archivedSessions',
  querySpec: queryArchivableSessions,
  async loadRecord(documents, session) {
    const [orderLines, payments] = await Promise.all(
      SESSION_SUBCOLLECTIONS.map((collectionName) =>
        documents.list(querySessionRecords({ sessionId: session.id, collectionName })),
      ),
    );
    return { ...session, orderLines, payments };
  },
  listDocuments(record) {
    const { orderLines, payments, ...session } = record;
    const sessionPath = `sessions/${session.id}`;
    const childDocuments = SESSION_SUBCOLLECTIONS.flatMap((collectionName) =>
      record[collectionName].map((child) => [`${sessionPath}/${collectionName}/${child.id}`, child]),
    );
    return [[sessionPath, session], ...childDocuments];
  },
  getLookupFields: (sessions) => ({ sessionIds: sessions.map((session) => session.id) }),
};

const ledgerSource = {
  archivePath: 'archivedLedgerEntries',
  querySpec: queryArchivableEntries,
  loadRecord: (documents, entry) => entry,
  listDocuments: (entry) => [[`ledgerEntries/${entry.id}`, entry]],
  getLookupFields: (entries) => ({
    ...Object.fromEntries(REPORT_FLAGS.map((flag) => [flag, entries.some((entry) => entry[flag])])),
    searchTerms: listDistinct(entries.flatMap((entry) => entry.searchTerms)),
    memberIds: listDistinct(entries.map((entry) => entry.memberId)),
  }),
};

/** Sessions go first, so that a live settled session always has its ledger entry for a reversal. */
export const ARCHIVE_SOURCES = [sessionSource, ledgerSource];
