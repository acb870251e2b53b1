import './intl-polyfills';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/lib/types';
import { usePreferences } from '@/store/use-preferences';

import { en } from './en/dictionary';
import { uk } from './uk/dictionary';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

export function resolveLanguage(preference: Language | null, deviceLanguageCode: string | null | undefined): Language {
  return preference ?? (deviceLanguageCode === 'uk' ? 'uk' : 'en');
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: resolveLanguage(usePreferences.getState().language, getLocales()[0]?.languageCode),
  resources: { en: { translation: en }, uk: { translation: uk } },
  interpolation: { escapeValue: false },
});
