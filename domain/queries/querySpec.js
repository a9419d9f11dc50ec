/**
 * A query spec describes a Firestore query as data, relative to the chain document:
 * `{ path, where: [[field, operator, value]], orderBy: [[field, direction]], limit }`.
 * The app and the server run the same specs, and firestore.indexes.json is generated from them.
 */

/** A filter whose value is undefined is left out, which makes it optional. */
export function listActiveFilters({ where = [] }) {
  return where.filter(([, , value]) => value !== undefined);
}

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];

/**
 * The composite indexes that serve `spec`: one per equality filter, each ending in the sort fields.
 * Firestore merges such indexes, so they also serve every subset of the filters.
 */
export function listRequiredIndexes({ path, where = [], orderBy = [] }) {
  const equalityFilters = where.filter(([, operator]) => EQUALITY_OPERATORS.includes(operator));
  const rangeFields = where.filter((filter) => !equalityFilters.includes(filter)).map(([field]) => field);
  const implicitOrder = [...new Set(rangeFields)].filter(
    (field) => !orderBy.some(([sortField]) => sortField === field),
  );
  const lastDirection = orderBy.at(-1)?.[1] ?? 'asc';
  const sortFields = [...orderBy, ...implicitOrder.map((field) => [field, lastDirection])].map(
    ([fieldPath, direction]) => ({
      fieldPath,
      order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
    }),
  );
  if (sortFields.length === 0) return [];

  const filteredFieldLists = equalityFilters.map(([fieldPath, operator]) => [
    operator.startsWith('array') ? { fieldPath, arrayConfig: 'CONTAINS' } : { fieldPath, order: 'ASCENDING' },
    ...sortFields,
  ]);
  return [...filteredFieldLists, sortFields]
    .filter((fields) => fields.length > 1)
    .map((fields) => ({ collectionGroup: path.split('/').at(-1), queryScope: 'COLLECTION', fields }));
}
