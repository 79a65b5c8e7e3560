import {createInstance, type i18n} from 'i18next';
import {englishResources} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export function createI18n(): i18n {
  const instance = createInstance({
    lng: 'en',
    defaultNS: 'common',
    resources: {en: englishResources},
    initAsync: false,
    showSupportNotice: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: {escapeValue: false},
  });
  void instance.init();
  return instance;
}
