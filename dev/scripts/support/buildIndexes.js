import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { listRequiredIndexes } from '../../../domain/queries/querySpec.js';
import { ROOT_DIRECTORY } from './processes.js';

const QUERIES_DIRECTORY = path.join(ROOT_DIRECTORY, 'domain/queries');
export const INDEXES_PATH = path.join(ROOT_DIRECTORY, 'firestore.indexes.json');

// Large or often-incremented fields that no query filters on.
const UNINDEXED_FIELDS = {
  dailySummaries: ['*'],
  monthlySummaries: ['*'],
  balances: ['*'],
  goodsSales: ['*'],
  memberJoins: ['*'],
  payrollBalances: ['*'],
  closedDates: ['*'],
  archivedSessions: ['recordsJson'],
  archivedLedgerEntries: ['recordsJson'],
  dailyCloses: ['exceptionsByStaff', 'carriedBills', 'cashShifts'],
  payrollLines: ['shifts'],
  importParts: ['content'],
  importBatches: ['content'],
  insights: ['evidence'],
  commandResults: ['resultJson'],
  auditLog: ['input', 'details'],
  sessions: ['lines', 'appliedRequestIds', 'receipt'],
  ledgerEntries: ['lines', 'payments'],
};
const EXPIRING_COLLECTIONS = ['commandResults', 'signInCodes', 'rateLimits', 'invitationLookups', 'importParts'];

// Gives every parameter a value, so that each optional filter is present.
const ALL_PARAMETERS = new Proxy({}, { get: () => 'value' });

async function listQuerySpecs() {
  const fileNames = fs.readdirSync(QUERIES_DIRECTORY).sort();
  const modules = await Promise.all(
    fileNames.map((fileName) => import(pathToFileURL(path.join(QUERIES_DIRECTORY, fileName)))),
  );
  return modules
    .flatMap(Object.entries)
    .filter(([name]) => name.startsWith('query'))
    .map(([, buildSpec]) => buildSpec(ALL_PARAMETERS));
}

/** The content of firestore.indexes.json for every `query*` function in domain/queries/. */
export async function buildIndexes() {
  const serializedIndexes = (await listQuerySpecs()).flatMap(listRequiredIndexes).map((index) => JSON.stringify(index));
  return {
    indexes: [...new Set(serializedIndexes)].sort().map((index) => JSON.parse(index)),
    fieldOverrides: [
      ...Object.entries(UNINDEXED_FIELDS).flatMap(([collectionGroup, fieldPaths]) =>
        fieldPaths.map((fieldPath) => ({ collectionGroup, fieldPath, indexes: [] })),
      ),
      ...EXPIRING_COLLECTIONS.map((collectionGroup) => ({
        collectionGroup,
        fieldPath: 'expiresAt',
        ttl: true,
        indexes: [],
      })),
    ],
  };
}
