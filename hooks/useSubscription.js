import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { listActiveFilters } from '../domain/queries/querySpec.js';
import { REQUEST_TIMEOUT_MS } from '../lib/api/createApi';
import { serializeError } from '../lib/api/errors';
import { subscribeToDocument, subscribeToDocuments, subscribeToQuery } from '../lib/api/subscriptions';
import { useRuntime } from '../providers/AccountProvider';
import { useServices } from '../providers/ServicesProvider';
import { selectAccountState } from '../state/accountSlice';

const PAGE_SIZE = 30;
const TIMEOUT_ERROR = { reason: 'TIMEOUT', values: {} };

function getInitialState(dataKey, cachedSnapshot) {
  return {
    dataKey,
    data: cachedSnapshot?.data,
    updatedAt: cachedSnapshot?.updatedAt ?? null,
    isStale: true,
    error: null,
  };
}

/** A JSON round trip would turn the undefined value of an optional filter into null. */
function dropInactiveFilters(spec) {
  return spec && { ...spec, where: listActiveFilters(spec) };
}

function useSubscription(subscribe, target, { isCached = false, dataKey = JSON.stringify(target) } = {}) {
  const { firestore } = useServices();
  const { snapshotCache, getNow } = useRuntime();
  const chainId = useSelector((state) => selectAccountState(state).chainId);
  // A listener keeps the permissions that it started with, so new claims need a new one.
  const claimsVersion = useSelector((state) => selectAccountState(state).claimsVersion);
  const [attemptCount, setAttemptCount] = useState(0);
  const [lastState, setLastState] = useState(null);
  const targetJson = JSON.stringify(target);
  const initialState = useMemo(
    () => getInitialState(dataKey, isCached ? snapshotCache.get(dataKey) : null),
    [dataKey, isCached, snapshotCache],
  );

  useEffect(() => {
    const parsedTarget = JSON.parse(targetJson);
    if (parsedTarget === null) return undefined;
    function updateState(getChanges) {
      setLastState((previous) => {
        const current = previous?.dataKey === dataKey ? previous : initialState;
        return { ...current, ...getChanges(current) };
      });
    }
    const timer = setTimeout(
      () => updateState(({ data }) => (data === undefined ? { error: TIMEOUT_ERROR } : {})),
      REQUEST_TIMEOUT_MS,
    );

    function handleData(data, isFromServer) {
      const updatedAt = getNow();
      // The SDK's in-memory cache may hold part of a result or none, so only the server's answer counts as data.
      if (!isFromServer) return updateState(({ isStale }) => (isStale ? {} : { isStale: true, updatedAt }));
      clearTimeout(timer);
      if (isCached)
        snapshotCache
          .set(dataKey, { data, updatedAt })
          .catch((error) => console.warn('snapshot was not cached', error));
      return updateState(() => ({ data, updatedAt, isStale: false, error: null }));
    }
    function handleError(error) {
      clearTimeout(timer);
      updateState(() => ({ error: serializeError(error), isStale: true }));
    }
    const unsubscribe = subscribe({ firestore, chainId }, parsedTarget, handleData, handleError);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [
    subscribe,
    targetJson,
    dataKey,
    initialState,
    isCached,
    firestore,
    chainId,
    claimsVersion,
    attemptCount,
    snapshotCache,
    getNow,
  ]);

  const retry = useCallback(() => {
    setLastState((previous) => previous && { ...previous, error: null });
    setAttemptCount((count) => count + 1);
  }, []);
  const state = lastState?.dataKey === dataKey ? lastState : initialState;
  return useMemo(() => ({ ...state, retry }), [state, retry]);
}

// Each hook returns a live resource (see lib/resourceState.js). A null target subscribes to nothing.
// With `{ isCached: true }` the data is kept on the device and shown at once on the next start, also offline.

/** `data` is null when the document does not exist. */
export function useDocument(path, options) {
  return useSubscription(subscribeToDocument, path, options);
}

export function useDocuments(paths, options) {
  return useSubscription(subscribeToDocuments, paths, options);
}

export function useCollection(spec, options) {
  return useSubscription(subscribeToQuery, dropInactiveFilters(spec), options);
}

/** A live list that starts with one page; `loadMore` adds another while `hasMore`. */
export function usePagedCollection(spec) {
  const dataKey = JSON.stringify(dropInactiveFilters(spec));
  const [extent, setExtent] = useState(null);
  const limit = extent?.dataKey === dataKey ? extent.limit : PAGE_SIZE;
  const resource = useCollection(spec && { ...spec, limit }, { dataKey });
  return {
    ...resource,
    hasMore: resource.data?.length === limit,
    loadMore: () => setExtent({ dataKey, limit: limit + PAGE_SIZE }),
  };
}
