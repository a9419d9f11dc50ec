import { useMemo, useState } from 'react';
import { buildQuote, isQuoteCurrent, isReducedQuote } from '../../domain/checkout/quote.js';
import { compareAmounts } from '../../domain/money.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { REQUEST_TIMEOUT_MS } from '../../lib/api/createApi';
import { useRuntime } from '../../providers/AccountProvider';
import { useClockValue } from '../useNow';

/**
 * Prices `session` at a fixed instant, which moves on shortly before the server would refuse it. When the amount
 * changes, `previousAmount` is set until `confirmAmount` is called; a reduction needs no confirmation.
 */
export function useQuote(session) {
  const { getNow } = useRuntime();
  const [quotedAt, setQuotedAt] = useState(getNow);
  const isCurrent = useClockValue((now) => isQuoteCurrent(quotedAt, now + REQUEST_TIMEOUT_MS));
  if (!isCurrent) setQuotedAt(getNow());

  const totals = useMemo(() => calculateSessionTotals(session, quotedAt), [session, quotedAt]);
  const current = buildQuote(session, totals, quotedAt);
  const [confirmed, setConfirmed] = useState(current);
  if (isReducedQuote(current, confirmed)) setConfirmed(current);

  return {
    quotedAt,
    totals,
    previousAmount: compareAmounts(current.amount, confirmed.amount) === 0 ? null : confirmed.amount,
    wasRefreshed: quotedAt !== confirmed.quotedAt,
    confirmAmount: () => setConfirmed(current),
    refreshQuote: () => setQuotedAt(getNow()),
  };
}
