import { useState } from 'react';
import { planPayments, takeRemainder } from '../../domain/checkout/paymentPlan.js';
import { DomainError } from '../../domain/errors.js';
import { MAX_AMOUNT } from '../../domain/money.js';
import { useStaff } from '../../providers/StaffContext';
import { useIsOnline } from '../useIsOnline';
import { useDocument } from '../useSubscription';
import { useQuote } from './useQuote';

/** What stops the bill from being paid at all, or null. */
function getBlocker({ isOnline, isSynced, quote, settlement }) {
  if (settlement.isSending) return 'sending';
  if (!isOnline) return 'offline';
  if (!isSynced) return 'syncing';
  return quote.previousAmount === null ? null : 'amountChanged';
}

/** The quote, the planned payments and the actions that submit them. `pinInput` is set while a PIN is awaited. */
export function useSettleForm({ session, isSynced, settlement, paymentDraft }) {
  const { can } = useStaff();
  const isOnline = useIsOnline();
  const quote = useQuote(session);
  const member = useDocument(session.memberId && can('member.view') ? `members/${session.memberId}` : null).data;
  const [pinInput, setPinInput] = useState(null);

  // A balance that this user cannot read is left for the server to check.
  const memberBalance = session.memberId ? (member?.balance ?? MAX_AMOUNT) : null;
  const bill = { amountDue: quote.totals.amountDue, sessionPackage: session.package, memberBalance };
  const plan = planPayments(paymentDraft.draft, bill);
  const blocker = getBlocker({ isOnline, isSynced, quote, settlement });

  async function submitInput(input) {
    try {
      await settlement.submitSettlement(input);
    } catch (error) {
      // A user who cannot read the member learns of the PIN from the server.
      if (error.reason === 'PIN_REQUIRED') return setPinInput(input);
      if (['QUOTE_EXPIRED', 'REDUCTION_OVER_LIMIT'].includes(error.reason)) quote.refreshQuote();
      throw error;
    }
  }

  function submitPlan({ payments, cashTendered }) {
    const { storeId, id: sessionId, memberId } = session;
    const expectedAmountDue = bill.amountDue;
    const input = { storeId, sessionId, memberId, endedAt: quote.quotedAt, expectedAmountDue, payments, cashTendered };
    const needsPin = member?.hasPin && payments.some(({ method }) => method === 'member_card');
    return needsPin ? setPinInput(input) : submitInput(input);
  }

  /** A card that cannot cover the bill is entered with its balance, ready for a split. */
  function payInFull(method) {
    const fullPlan = planPayments(takeRemainder(paymentDraft.draft, method, bill), bill);
    if (!fullPlan.refusalReason) return submitPlan(fullPlan);
    paymentDraft.fillRemainder(method, bill);
    throw new DomainError('INSUFFICIENT_BALANCE', `balance ${memberBalance} is below amountDue ${bill.amountDue}`, {
      balance: memberBalance,
    });
  }

  return {
    quote,
    bill,
    plan,
    blocker,
    cardBalance: member?.balance ?? null,
    payInFull,
    submitDraft: () => (blocker || plan.refusalReason ? null : submitPlan(plan)),
    isPinRequested: pinInput !== null,
    submitPin: (pin) => submitInput({ ...pinInput, pin }),
    cancelPin: () => setPinInput(null),
  };
}
