import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'baize/v1/lastHallId';

/** The chain whose member card was last open on this device, or null. */
export function loadLastHallId() {
  return AsyncStorage.getItem(STORAGE_KEY);
}

export function saveLastHallId(chainId) {
  return AsyncStorage.setItem(STORAGE_KEY, chainId);
}
