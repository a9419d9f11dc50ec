import { useState } from 'react';
import {
  completeEntry,
  EMPTY_DRAFT,
  normalizeEntry,
  setDraftEntry,
  takeRemainder,
} from '../../domain/checkout/paymentPlan.js';

export const BACKSPACE_KEY = 'backspace';

/** The payments being entered, and the method that the keypad types into. */
export function usePaymentDraft() {
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  // The first digit after selecting a method replaces its amount, as in a field whose text is selected.
  const [selection, setSelection] = useState({ method: 'cash', isReplacing: false });

  function selectMethod(method) {
    setDraft((current) => completeEntry(current, selection.method));
    setSelection({ method, isReplacing: true });
  }

  function editEntry(method, getText) {
    setSelection({ method, isReplacing: false });
    setDraft((current) => {
      const entry = normalizeEntry(getText(current.entries[method]));
      return entry === null ? current : setDraftEntry(current, method, entry);
    });
  }

  function pressKey(key) {
    editEntry(selection.method, (entry) => {
      const keptText = selection.isReplacing ? '' : entry;
      return key === BACKSPACE_KEY ? keptText.slice(0, -1) : keptText + key;
    });
  }

  function fillRemainder(method, bill) {
    selectMethod(method);
    setDraft((current) => takeRemainder(current, method, bill));
  }

  function updateVouchers(getVouchers) {
    setDraft((current) => ({ ...current, vouchers: getVouchers(current.vouchers) }));
  }

  return {
    draft,
    selectedMethod: selection.method,
    selectMethod,
    pressKey,
    fillRemainder,
    setEntry: (method, text) => editEntry(method, () => text),
    setReference: (reference) => setDraft((current) => ({ ...current, reference })),
    addVoucher: (voucher) => updateVouchers((vouchers) => [...vouchers, voucher]),
    removeVoucher: (code) => updateVouchers((vouchers) => vouchers.filter((voucher) => voucher.code !== code)),
  };
}
