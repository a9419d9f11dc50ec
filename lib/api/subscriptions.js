import { collection, doc, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';
import { listActiveFilters } from '../../domain/queries/querySpec.js';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function toDocument(snapshot) {
  return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
}

// Each function calls `onData(data, isFromServer)` or `onError(error)`, and returns a function that unsubscribes.

export function subscribeToQuery({ firestore, chainId }, spec, onData, onError) {
  const firestoreQuery = query(
    collection(firestore, `chains/${chainId}/${spec.path}`),
    ...listActiveFilters(spec).map((filter) => where(...filter)),
    ...(spec.orderBy ?? []).map((order) => orderBy(...order)),
    ...(spec.limit ? [limit(spec.limit)] : []),
  );
  // An unchanged document keeps its object identity, so memoized rows do not render again.
  const documentsById = new Map();
  function handleSnapshot(snapshot) {
    for (const change of snapshot.docChanges()) {
      if (change.type === 'removed') documentsById.delete(change.doc.id);
      else documentsById.set(change.doc.id, toDocument(change.doc));
    }
    onData(
      snapshot.docs.map(({ id }) => documentsById.get(id)),
      !snapshot.metadata.fromCache,
    );
  }
  return onSnapshot(firestoreQuery, LISTEN_OPTIONS, handleSnapshot, onError);
}

export function subscribeToDocument({ firestore, chainId }, path, onData, onError) {
  const handleSnapshot = (snapshot) => onData(toDocument(snapshot), !snapshot.metadata.fromCache);
  return onSnapshot(doc(firestore, `chains/${chainId}/${path}`), LISTEN_OPTIONS, handleSnapshot, onError);
}

export function subscribeToDocuments(scope, paths, onData, onError) {
  const snapshots = paths.map(() => null);
  const unsubscribers = paths.map((path, index) => {
    function handleDocument(document, isFromServer) {
      snapshots[index] = { document, isFromServer };
      if (snapshots.includes(null)) return;
      onData(
        snapshots.map((snapshot) => snapshot.document),
        snapshots.every((snapshot) => snapshot.isFromServer),
      );
    }
    return subscribeToDocument(scope, path, handleDocument, onError);
  });
  if (paths.length === 0) onData([], true);
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
