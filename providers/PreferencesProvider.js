import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../lib/i18n/createI18n';

const STORAGE_KEY = 'baize/v1/preferences';
const DEFAULT_PREFERENCES = { theme: 'system', language: 'system', paperWidthMm: 80 };

const PreferencesContext = createContext(null);

/** Settings of this device, which outlast a sign-out. It also provides the translations for the chosen language. */
export function PreferencesProvider({ children }) {
  const [preferences, setPreferences] = useState(null);
  const [deviceLocale] = useLocales();
  const deviceLanguage = deviceLocale.languageCode === 'zh' ? 'zh' : 'en';
  const language = !preferences || preferences.language === 'system' ? deviceLanguage : preferences.language;
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then((json) => setPreferences({ ...DEFAULT_PREFERENCES, ...JSON.parse(json) }));
  }, []);

  const value = useMemo(() => {
    async function updatePreferences(changes) {
      const nextPreferences = { ...preferences, ...changes };
      setPreferences(nextPreferences);
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(nextPreferences));
    }
    return { preferences, updatePreferences };
  }, [preferences]);

  if (!preferences) return null;
  return (
    <PreferencesContext value={value}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </PreferencesContext>
  );
}

export function usePreferences() {
  return use(PreferencesContext);
}
