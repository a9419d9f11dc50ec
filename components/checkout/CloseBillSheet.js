import { reasonedSessionSchema, voidSessionSchema } from '../../domain/checkout/schemas.js';
import { isOwnVoidAllowed } from '../../domain/checkout/voidRules.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { useFeedback } from '../../hooks/useFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useNow';
import { getBillTitle } from '../../lib/checkout/billLabels';
import { useStaff } from '../../providers/StaffContext';
import { FormSheet } from '../form/FormSheet';
import { Text } from '../ui/Text';
import { ReasonField } from './ReasonField';

const KINDS = {
  void: { commandName: 'voidSession', suggestions: ['openedByMistake', 'wrongTable', 'guestsLeft'] },
  write_off: { commandName: 'writeOffSession', suggestions: ['walkedOut', 'refusedToPay'] },
};

/** Voids or writes off an unsettled bill, then calls `onClose` and `onClosed`. */
export function CloseBillSheet({ session, kind, onClose, onClosed }) {
  const { t, formatMessage } = useFormat();
  const { user } = useStaff();
  const { showSuccess } = useFeedback();
  const amount = useClockValue((now) => calculateSessionTotals(session, now).amountDue);
  const isReasonOptional = useClockValue(
    (now) => kind === 'void' && isOwnVoidAllowed(session, { userId: user.id, now }),
  );
  const { commandName, suggestions } = KINDS[kind];
  const form = useCommandForm({
    commandName,
    movesMoney: kind === 'write_off',
    schema: isReasonOptional ? voidSessionSchema : reasonedSessionSchema,
    input: { storeId: session.storeId, sessionId: session.id },
    initialValues: { reason: '' },
    onSuccess() {
      showSuccess(t(`checkout.close.${kind}.done`));
      onClose();
      onClosed?.();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(`checkout.close.${kind}.title`)}
      subtitle={getBillTitle(t, session)}
      submitLabel={formatMessage(`checkout.close.${kind}.submit`, { amount })}
      isDestructive
      onClose={onClose}
    >
      <Text color="muted">{t(`checkout.close.${kind}.message`)}</Text>
      <ReasonField label={isReasonOptional ? t('checkout.optionalReason') : null} suggestions={suggestions} />
    </FormSheet>
  );
}
