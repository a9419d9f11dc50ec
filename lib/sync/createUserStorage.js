import AsyncStorage from '@react-native-async-storage/async-storage';
import { runWithTabLock, subscribeToOtherTabs } from './browserTabs';

/** JSON entries of one user, in named sections. Each entry has its own key, so two browser tabs overwrite nothing. */
export function createUserStorage(userId) {
  const userPrefix = `baize/v1/users/${userId}/`;
  let isCleared = false;

  async function listKeys(prefix) {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  function openSection(sectionName) {
    const prefix = `${userPrefix}${sectionName}/`;
    return {
      async loadAll() {
        const pairs = await AsyncStorage.multiGet(await listKeys(prefix));
        return Object.fromEntries(
          pairs.filter(([, json]) => json).map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)]),
        );
      },
      async save(key, value) {
        if (!isCleared) await AsyncStorage.setItem(prefix + key, JSON.stringify(value));
      },
      has: async (key) => (await AsyncStorage.getItem(prefix + key)) !== null,
      remove: (key) => AsyncStorage.removeItem(prefix + key),
      runExclusively: (callback) => runWithTabLock(prefix, callback),
      subscribe: (onChange) => subscribeToOtherTabs(prefix, onChange),
    };
  }

  return {
    commands: openSection('commands'),
    snapshots: openSection('snapshots'),
    settings: openSection('settings'),
    /** Also ignores later saves, which a listener may still make while the user signs out. */
    async clear() {
      isCleared = true;
      const keys = await listKeys(userPrefix);
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
