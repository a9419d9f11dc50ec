import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { buildIndexes, INDEXES_PATH } from '../../dev/scripts/support/buildIndexes.js';
import { listRequiredIndexes } from '../../domain/queries/querySpec.js';

function listIndexFields(spec) {
  return listRequiredIndexes({ path: 'bills', ...spec }).map(({ fields }) =>
    fields.map(({ fieldPath }) => fieldPath).join(),
  );
}

test('firestore.indexes.json covers every query; `npm run indexes` rewrites it', async () => {
  assert.deepEqual(JSON.parse(fs.readFileSync(INDEXES_PATH, 'utf8')), await buildIndexes());
});

test('equality filters alone need no composite index', () => {
  assert.deepEqual(
    listIndexFields({
      where: [
        ['a', '==', 1],
        ['b', '==', 2],
      ],
    }),
    [],
  );
});

test('a sorted query needs an index for each equality filter', () => {
  assert.deepEqual(
    listIndexFields({
      where: [
        ['a', '==', 1],
        ['b', 'in', [2]],
      ],
      orderBy: [['at', 'desc']],
    }),
    ['a,at', 'b,at'],
  );
});

test('a range filter counts as a sort field', () => {
  assert.deepEqual(
    listIndexFields({
      where: [
        ['a', '==', 1],
        ['at', '>=', 2],
      ],
    }),
    ['a,at'],
  );
});
