import { I18n } from 'i18n-js';
import { uk as getUkrainianPluralCategory } from 'make-plural/cardinals';
import { createContext, use } from 'react';

import type { CatalogKey } from './catalog';
import { createDateFormatters } from './dateFormatters';
import { en } from './en';
import type { Language } from './language';
import { createPriceFormatters } from './prices';
import { uk } from './uk';

export type TranslationKey = CatalogKey<typeof en>;
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({ en, uk });
i18n.pluralization.register('uk', (_i18n, count) => [getUkrainianPluralCategory(count)]);
// The default replaces placeholders one by one, and so would expand one inside a user's text.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));

export function createTranslation(language: Language) {
  const t: Translate = (key, values) => i18n.t(key, { ...values, locale: language });
  const formatRating = (rating: number) =>
    language === 'uk' ? rating.toFixed(1).replace('.', ',') : rating.toFixed(1);
  return {
    t,
    language,
    formatRating,
    ...createDateFormatters(language),
    ...createPriceFormatters(language),
  };
}

const translations = { en: createTranslation('en'), uk: createTranslation('uk') };

export const LanguageContext = createContext<Language>('en');

/** Returns `t` and the date and price formatters of the selected language. */
export function useTranslation() {
  return translations[use(LanguageContext)];
}
