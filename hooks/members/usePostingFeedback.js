import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';

/** Returns `showPosted(message, businessDate)`, which also says when a closed day moved the money to a later date. */
export function usePostingFeedback() {
  const { showSuccess } = useFeedback();
  const { formatMessage } = useFormat();
  const today = useToday();
  return function showPosted(message, businessDate) {
    showSuccess(businessDate > today ? formatMessage('members.postedLater', { message, date: businessDate }) : message);
  };
}
