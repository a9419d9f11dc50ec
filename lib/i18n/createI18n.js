import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { LOCALE_BUNDLES } from './locales';

export function createI18n(language) {
  const i18n = createInstance();
  // React renders strings as text, and printed documents escape them when they build their HTML.
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {},
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  for (const [bundleLanguage, bundles] of Object.entries(LOCALE_BUNDLES)) {
    for (const bundle of bundles) i18n.addResourceBundle(bundleLanguage, 'translation', bundle, true);
  }
  return i18n;
}
