import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Waits until the device stores no command: each was acknowledged and then seen in a snapshot. */
export function waitUntilQueueIsEmpty() {
  return waitFor(async () => {
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('/commands/'))).toEqual([]);
  });
}
