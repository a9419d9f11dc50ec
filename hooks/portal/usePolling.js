import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 30_000;

/** Members have no listeners, so this calls `reload` regularly while the app is in the foreground, and on its return. */
export function usePolling(reload) {
  const reloadRef = useRef(reload);
  useEffect(() => {
    reloadRef.current = reload;
  });

  useEffect(() => {
    function reloadIfActive() {
      if (AppState.currentState === 'active') reloadRef.current();
    }
    const timer = setInterval(reloadIfActive, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', reloadIfActive);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
}
