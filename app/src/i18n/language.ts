import { getLocales } from 'expo-localization';

const LANGUAGES = ['uk', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = { uk: 'Українська', en: 'English' };

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export const LOCALES: Record<Language, string> = { uk: 'uk-UA', en: 'en-US' };

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'uk' ? 'uk' : 'en';
}
