import { getIdTokenResult, onAuthStateChanged, onIdTokenChanged, signOut } from 'firebase/auth';
import { createContext, use, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { selectAccountState, setClaims } from '../state/accountSlice';
import { createUserRuntime } from '../state/createUserRuntime';
import { useServices } from './ServicesProvider';

const AccountContext = createContext(null);

async function loadClaims(firebaseUser, { reduxStore }) {
  // Offline, an expired token cannot be renewed; the stored claims then stay in force.
  const tokenResult = await getIdTokenResult(firebaseUser).catch(() => null);
  if (tokenResult) reduxStore.dispatch(setClaims(tokenResult.claims));
}

async function loadAccount(services, firebaseUser) {
  const runtime = await createUserRuntime(services, firebaseUser?.uid ?? 'signed-out');
  if (firebaseUser && !selectAccountState(runtime.reduxStore.getState()).chainId)
    await loadClaims(firebaseUser, runtime);
  return {
    runtime,
    account: firebaseUser && { id: firebaseUser.uid, email: firebaseUser.email, phone: firebaseUser.phoneNumber },
    async signOut() {
      runtime.commandQueue.stop();
      await runtime.clearStorage();
      await signOut(services.auth);
    },
  };
}

/** Follows Firebase Auth and gives each account its own runtime. Renders nothing until the first one has loaded. */
export function AccountProvider({ children }) {
  const services = useServices();
  const [value, setValue] = useState(null);

  useEffect(() => {
    let stopSync = null;
    let isActive = true;
    const unsubscribe = onAuthStateChanged(services.auth, async (firebaseUser) => {
      // Stop before loading, so that one user's queue is never sent with the next user's token.
      stopSync?.();
      const nextValue = await loadAccount(services, firebaseUser);
      if (!isActive || services.auth.currentUser?.uid !== firebaseUser?.uid) return;
      stopSync = nextValue.runtime.startSync();
      setValue(nextValue);
    });
    return () => {
      isActive = false;
      unsubscribe();
      stopSync?.();
    };
  }, [services]);

  useEffect(() => {
    if (!value?.account) return undefined;
    return onIdTokenChanged(services.auth, (firebaseUser) => {
      if (firebaseUser?.uid === value.account.id) loadClaims(firebaseUser, value.runtime);
    });
  }, [services, value]);

  if (!value) return null;
  return (
    <AccountContext value={value}>
      <Provider store={value.runtime.reduxStore}>{children}</Provider>
    </AccountContext>
  );
}

/** `{ account, runtime, signOut }`; `account` is null when nobody is signed in. */
export function useAccount() {
  return use(AccountContext);
}

export function useRuntime() {
  return useAccount().runtime;
}
