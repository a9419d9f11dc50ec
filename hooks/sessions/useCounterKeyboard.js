import { useKeyDown } from './useKeyDown';

const SETTLE_KEY = 'F2';

function isPrintableKey({ key, ctrlKey, metaKey, altKey }) {
  return key.length === 1 && key !== ' ' && !ctrlKey && !metaKey && !altKey;
}

/** Sends typing and a USB scanner's digits to `inputRef` from anywhere, and SETTLE_KEY to `onSettle`. */
export function useCounterKeyboard({ inputRef, onSettle }) {
  useKeyDown((event) => {
    if (event.key === SETTLE_KEY) onSettle();
    else if (isPrintableKey(event) && event.target.tagName !== 'INPUT') inputRef.current?.focus();
  });
}
