import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useSaveForm } from '../useSaveForm';

/**
 * A `useSaveForm` for a command that changes a card's balance. `successKey` is formatted with the `amount` of the input
 * and the new `balance`, and the message also says when a closed day moved the money to a later date.
 */
export function useCardChangeForm({ successKey, successValues, ...formOptions }) {
  const { formatMessage } = useFormat();
  const today = useToday();

  function formatSuccess({ balanceAfter, businessDate }, { amount }) {
    const message = formatMessage(successKey, { amount, balance: balanceAfter, ...successValues });
    return businessDate > today ? formatMessage('members.postedLater', { message, date: businessDate }) : message;
  }

  return useSaveForm({ ...formOptions, movesMoney: true, successMessage: formatSuccess });
}
