import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { invalidateServerQueries } from '../../state/serverQueries';

const POLL_INTERVAL_MS = 30_000;

/** Members have no listeners, so the queries on screen reload regularly in the foreground, and on return to it. */
export function useServerQueryPolling() {
  const dispatch = useDispatch();
  useEffect(() => {
    function reloadIfActive() {
      if (AppState.currentState === 'active') dispatch(invalidateServerQueries());
    }
    const timer = setInterval(reloadIfActive, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', reloadIfActive);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch]);
}
