import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { getDefaultCountry } from '../../lib/setup/regions';

export function useDeviceCountry() {
  const [{ regionCode }] = useLocales();
  return getDefaultCountry({ regionCode, language: useTranslation().i18n.language });
}
