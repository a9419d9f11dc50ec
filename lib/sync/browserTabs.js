// On the web several tabs share one user's stored commands. A phone runs one instance of the app.
import { Platform } from 'react-native';

/** Runs `callback` while no other tab holds the lock `name`. Without Web Locks, the requestIds still prevent duplicates. */
export function runWithTabLock(name, callback) {
  return Platform.OS === 'web' && navigator.locks ? navigator.locks.request(name, callback) : callback();
}

/** Calls `onChange` when another tab writes a key that starts with `keyPrefix`. Returns a function that unsubscribes. */
export function subscribeToOtherTabs(keyPrefix, onChange) {
  if (Platform.OS !== 'web') return () => {};
  const handleStorage = ({ key }) => key?.startsWith(keyPrefix) && onChange();
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
