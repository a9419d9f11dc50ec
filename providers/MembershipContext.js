import { createContext, use } from 'react';

export const MembershipContext = createContext(null);

/** Inside a hall's pages: `{ chainId, hall, stores, openStores, homeStore, tiers, member, hasUnlinkedCard, resource }`. */
export function useMembership() {
  return use(MembershipContext);
}
