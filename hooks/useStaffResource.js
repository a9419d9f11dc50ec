import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { hasAccess, hasStore } from '../domain/permissions.js';
import { queryStores } from '../domain/queries/core.js';
import { isConnectionError } from '../lib/api/errors';
import { combineResources } from '../lib/resourceState';
import { useAccount } from '../providers/AccountProvider';
import { selectAccountState, setAllStoresSelected, setSelectedStore } from '../state/accountSlice';
import { useIsOnline } from './useIsOnline';
import { useCollection, useDocument } from './useSubscription';

const RETRY_DELAY_MS = 5000;

/** While online, measures the clock offset and renews the token whenever the user document is ahead of it. */
function useServerHandshake(user, claimsVersion) {
  const { api } = useAccount().runtime;
  const isOnline = useIsOnline();
  const isActive = Boolean(user?.active);
  const isTokenStale = isActive && user.claimsVersion > claimsVersion;

  useEffect(() => {
    if (!isOnline || !isActive) return undefined;
    let retryTimer = null;
    let isCancelled = false;
    function contactServer() {
      (isTokenStale ? api.refreshClaims() : api.executeQuery('getServerTime')).catch((error) => {
        if (!isCancelled && (isTokenStale || isConnectionError(error)))
          retryTimer = setTimeout(contactServer, RETRY_DELAY_MS);
      });
    }
    contactServer();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [api, isOnline, isActive, isTokenStale, claimsVersion]);
}

/** Loads what `useStaff` provides. `staff` is null until then, and `staff.store` is null until a store is chosen. */
export function useStaffResource() {
  const dispatch = useDispatch();
  const { account } = useAccount();
  const { claimsVersion, storeId, isAllStoresSelected } = useSelector(selectAccountState);
  const userResource = useDocument(`users/${account.id}`, { isCached: true });
  const resource = combineResources({
    user: userResource,
    chain: useDocument('', { isCached: true }),
    chainStores: useCollection(queryStores(), { isCached: true }),
  });
  useServerHandshake(userResource.data, claimsVersion);

  const { user, chain, chainStores } = resource.data ?? {};
  const staff = useMemo(() => {
    if (!user) return null;
    const stores = chainStores
      .filter((store) => store.active && hasStore(user, store.id))
      .sort((left, right) => left.createdAt - right.createdAt || left.name.localeCompare(right.name));
    return {
      user,
      chain,
      chainStores,
      stores,
      store: stores.find(({ id }) => id === storeId) ?? (stores.length === 1 ? stores[0] : null),
      isAllStoresSelected: isAllStoresSelected && user.allStores,
      can: (access) => hasAccess(user, access),
      selectStore: (id) => dispatch(setSelectedStore(id)),
      selectAllStores: () => dispatch(setAllStoresSelected()),
    };
  }, [user, chain, chainStores, storeId, isAllStoresSelected, dispatch]);

  // Remembering an only store keeps the user in it when a second one is added.
  const currentStoreId = staff?.store?.id;
  useEffect(() => {
    if (currentStoreId && currentStoreId !== storeId) dispatch(setSelectedStore(currentStoreId));
  }, [currentStoreId, storeId, dispatch]);

  return { resource, staff, isDeactivated: userResource.data === null || userResource.data?.active === false };
}
