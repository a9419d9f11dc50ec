import { useMemo } from 'react';
import { useCachedMembership } from '../../hooks/portal/useCachedMembership';
import { useAccount } from '../../providers/AccountProvider';
import { FormatContext } from '../../providers/FormatContext';
import { MembershipContext } from '../../providers/MembershipContext';
import { HallSignInScreen } from './HallSignInScreen';
import { JoinScreen } from './JoinScreen';
import { MemberHomeScreen } from './MemberHomeScreen';
import { PendingHallScreen } from './PendingHallScreen';

function MembershipGate({ chainId }) {
  const resource = useCachedMembership(chainId);
  const { hall, stores = [], member } = resource.data ?? {};
  const openStores = stores.filter((store) => store.active);
  const homeStore = openStores.find(({ id }) => id === member?.storeId) ?? openStores[0] ?? stores[0];
  const currency = hall?.currency;
  const timezone = homeStore?.timezone ?? 'UTC';
  const formatSettings = useMemo(() => ({ currency, timezone }), [currency, timezone]);

  if (!resource.data) return <PendingHallScreen resource={resource} />;
  return (
    <MembershipContext value={{ ...resource.data, chainId, openStores, homeStore, resource }}>
      <FormatContext value={formatSettings}>{member ? <MemberHomeScreen /> : <JoinScreen />}</FormatContext>
    </MembershipContext>
  );
}

/** What a hall's link opens: sign-in by phone code, then joining, then the member's own pages. */
export function HallScreen({ chainId }) {
  const { account } = useAccount();
  return account ? <MembershipGate key={account.id} chainId={chainId} /> : <HallSignInScreen chainId={chainId} />;
}
