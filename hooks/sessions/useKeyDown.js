import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

/** On a computer, calls `onKeyDown(event)` for each key while the screen has the focus and no dialog covers it. */
export function useKeyDown(onKeyDown) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return undefined;
      function handleKeyDown(event) {
        if (event.key && !document.querySelector('[aria-modal="true"]')) onKeyDown(event);
      }
      // Text inputs stop key events from bubbling, so the listener captures them.
      document.addEventListener('keydown', handleKeyDown, true);
      return () => document.removeEventListener('keydown', handleKeyDown, true);
    }, [onKeyDown]),
  );
}
