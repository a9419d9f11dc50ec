import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { getBillRoute } from '../../lib/checkout/billLabels';
import { playHaptic } from '../../lib/services/haptics';
import { useRuntime } from '../../providers/AccountProvider';
import { selectInterruptedCommands } from '../../state/queueSlice';
import { useCommand } from '../useCommand';

/** The bill's own screens are closed first, so that going back from the receipt does not land on a closed bill. */
function showReceipt({ storeId, sessionId }) {
  const route = getBillRoute({ id: sessionId, storeId }, { isNew: 'true' });
  playHaptic('success');
  if (!router.canDismiss()) return router.replace(route);
  router.dismissAll();
  return router.push(route);
}

/**
 * Sends the settlement of one session and opens its receipt. An attempt whose reply was lost is repeated by the queue,
 * also after a restart: `unconfirmedInput` is its input until it is answered, and `lateError` is its refusal.
 */
export function useSettlement(sessionId) {
  const { commandLog } = useRuntime();
  const settleSession = useCommand('settleSession', { movesMoney: true });
  const [isSending, setIsSending] = useState(false);
  const attempt = useSelector((state) =>
    selectInterruptedCommands(state).find(
      ({ commandName, input }) => commandName === 'settleSession' && input.sessionId === sessionId,
    ),
  );

  useEffect(() => {
    if (attempt?.status !== 'confirmed') return;
    showReceipt(attempt.input);
    commandLog.remove(attempt.requestId);
  }, [attempt, commandLog]);

  async function dismissLateError() {
    if (attempt?.status === 'failed') await commandLog.remove(attempt.requestId);
  }

  async function submitSettlement(input) {
    setIsSending(true);
    try {
      await dismissLateError();
      await settleSession(input);
      showReceipt(input);
    } catch (error) {
      setIsSending(false);
      if (error.reason !== 'OUTCOME_UNKNOWN') throw error;
    }
  }

  return {
    isSending,
    unconfirmedInput: attempt && attempt.status !== 'failed' ? attempt.input : null,
    lateError: attempt?.error ?? null,
    submitSettlement,
    dismissLateError,
  };
}
