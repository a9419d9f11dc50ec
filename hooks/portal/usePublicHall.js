import { useEffect, useState } from 'react';
import { serializeError } from '../../lib/api/errors';
import { useRuntime } from '../../providers/AccountProvider';

/** The `{ name, country }` of a hall as a resource, which needs no sign-in. */
export function usePublicHall(chainId) {
  const { api } = useRuntime();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isCurrent = true;
    api.callServer('getHall', { chainId }).then(
      (data) => isCurrent && setOutcome({ data }),
      (error) => isCurrent && setOutcome({ error: serializeError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, chainId, attemptCount]);

  function reloadHall() {
    setOutcome({});
    setAttemptCount((count) => count + 1);
  }

  return { data: outcome.data, error: outcome.error ?? null, isStale: false, updatedAt: null, retry: reloadHall };
}
