import { addReduction, calculateReductionLimit, isApprovalNeeded } from '../../domain/checkout/reductions.js';
import { DomainError } from '../../domain/errors.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { useStaff } from '../../providers/StaffContext';
import { useFeedback } from '../useFeedback';
import { useCommandForm } from '../useForm';
import { useFormat } from '../useFormat';
import { useNow } from '../useNow';

/** The session with the reduction that the form describes, or null while the form is incomplete. */
function previewReduction(session, { schema, type, input }) {
  const { data } = schema.safeParse({ ...input, reason: type });
  try {
    return data ? addReduction(session, { ...data, type, giftLineId: 'preview' }) : null;
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}

/** The form of a discount or gift (`type`). It says beforehand whether submitting will ask for approval. */
export function useReductionForm({ session, type, commandName, schema, initialValues, onClose }) {
  const { t, formatMessage } = useFormat();
  const { chain, can } = useStaff();
  const { showSuccess } = useFeedback();
  const now = useNow();
  const input = { storeId: session.storeId, sessionId: session.id };
  const form = useCommandForm({
    commandName,
    schema,
    input,
    initialValues,
    onSuccess({ requestId }) {
      showSuccess(t(requestId ? 'checkout.pending.sent' : `checkout.applied.${type}`));
      onClose();
    },
  });

  const totals = calculateSessionTotals(session, now);
  const limitAmount = calculateReductionLimit(totals, chain.discountLimitPct);
  const preview = previewReduction(session, { schema, type, input: { ...form.values, ...input } });
  const willAskApproval =
    !can('approve') &&
    preview &&
    isApprovalNeeded(preview, calculateSessionTotals(preview, now), chain.discountLimitPct);
  return {
    form,
    totals,
    limitText: can('approve') ? null : formatMessage('checkout.limitHint', { limitAmount }),
    submitLabel: t(willAskApproval ? 'checkout.askApproval' : `checkout.apply.${type}`),
  };
}
