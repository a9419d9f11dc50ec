import { router } from 'expo-router';
import { useFormat } from '../../hooks/useFormat';
import { useRuntime } from '../../providers/AccountProvider';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ValueRow } from '../ui/ValueRow';

const BANNER_PROPS = {
  unconfirmed: { tone: 'warning', icon: 'clock' },
  confirmed: { tone: 'accent' },
  failed: { tone: 'danger' },
};

/** A money command whose reply was lost, and how it ended. It stays until the user has seen the outcome. */
export function InterruptedCommandCard({ command }) {
  const { t, formatError, formatMoney } = useFormat();
  const { commandLog } = useRuntime();
  const { commandName, requestId, input, status, error } = command;
  const amount = input.expectedAmountDue ?? input.amount;
  // The Settle screen shows the outcome of its own command, and then removes it.
  const isSettlement = commandName === 'settleSession';
  return (
    <Card>
      <ValueRow isTotal label={t(`commands.${commandName}`)} value={amount ? formatMoney(amount) : ''} />
      <Banner
        {...BANNER_PROPS[status]}
        message={t(`sync.outcomes.${status}`, { cause: error && formatError(error) })}
      />
      {status === 'confirmed' && isSettlement && (
        <Button label={t('sync.viewReceipt')} onPress={() => router.push(`/settle/${input.sessionId}`)} />
      )}
      {status !== 'unconfirmed' && (
        <Button variant="secondary" label={t('sync.dismiss')} onPress={() => commandLog.remove(requestId)} />
      )}
    </Card>
  );
}
