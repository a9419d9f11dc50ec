import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

const SETTLE_KEY = 'F2';

function isPrintableKey({ key, ctrlKey, metaKey, altKey }) {
  return key.length === 1 && key !== ' ' && !ctrlKey && !metaKey && !altKey;
}

/** On a computer, sends typing and a USB scanner's digits to `inputRef` from anywhere, and SETTLE_KEY to `onSettle`. */
export function useCounterKeyboard({ inputRef, onSettle }) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return undefined;
      function handleKeyDown(event) {
        if (!event.key || document.querySelector('[aria-modal="true"]')) return;
        if (event.key === SETTLE_KEY) onSettle();
        else if (isPrintableKey(event) && event.target.tagName !== 'INPUT') inputRef.current?.focus();
      }
      // Text inputs stop key events from bubbling, so the listener captures them.
      document.addEventListener('keydown', handleKeyDown, true);
      return () => document.removeEventListener('keydown', handleKeyDown, true);
    }, [inputRef, onSettle]),
  );
}
