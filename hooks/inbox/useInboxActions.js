import { router } from 'expo-router';
import { useMemo } from 'react';
import { markMessagesRead } from '../../lib/api/markMessagesRead';
import { useRuntime } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useStaff } from '../../providers/StaffContext';
import { useFeedback } from '../useFeedback';

export function useInboxActions() {
  const { firestore } = useServices();
  const { getNow } = useRuntime();
  const { showError } = useFeedback();
  const { chain, user } = useStaff();
  return useMemo(() => {
    function markRead(messageIds) {
      markMessagesRead({ firestore, chainId: chain.id, userId: user.id }, messageIds, getNow()).catch(showError);
    }
    function openMessage({ id, route, readAt }) {
      if (!readAt) markRead([id]);
      if (route) router.push(route);
    }
    return { markRead, openMessage };
  }, [firestore, chain.id, user.id, getNow, showError]);
}
