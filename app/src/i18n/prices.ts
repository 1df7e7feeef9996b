import { type Language, LOCALES } from './language';

const CURRENCY_AND_SPACES = /\s|₴|грн\.?|uah/gi;
const GROUP_SEPARATORS = /\D(?=\d{3})/g;
const PLAIN_PRICE = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;
const COMMA_GROUPED_PRICE = /^[1-9]\d{0,2}(,\d{3})+(\.\d{1,2})?$/;

/** Returns the amount that `text` spells, or undefined if it is not an unambiguous price. */
export function parsePrice(text: string, language: Language): number | undefined {
  const amountText = text.replace(CURRENCY_AND_SPACES, '');
  if (PLAIN_PRICE.test(amountText)) return Number(amountText.replace(',', '.'));
  // In Ukrainian a comma is the decimal separator, so "1,500" is ambiguous there.
  if (language === 'en' && COMMA_GROUPED_PRICE.test(amountText)) {
    return Number(amountText.replaceAll(',', ''));
  }
  return undefined;
}

export function createPriceFormatters(language: Language) {
  const wholeFormat = new Intl.NumberFormat(LOCALES[language]);
  const fractionFormat = new Intl.NumberFormat(LOCALES[language], {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

  function formatAmount(amount: number): string {
    return (Number.isInteger(amount) ? wholeFormat : fractionFormat).format(amount);
  }

  // Hermes on Android cannot produce the hryvnia sign through Intl.
  function addCurrencySign(amountText: string): string {
    return language === 'uk' ? `${amountText}\u00A0₴` : `₴${amountText}`;
  }

  /** Formats the text of a price field. Ungrouped, it parses after a change of language. */
  function formatPriceInput(amount: number | null | undefined): string {
    return amount == null ? '' : formatAmount(amount).replace(GROUP_SEPARATORS, '');
  }

  return {
    formatPrice: (amount: number) => addCurrencySign(formatAmount(amount)),
    formatPriceRange: (minimum: number, maximum: number) =>
      addCurrencySign(`${formatAmount(minimum)}–${formatAmount(maximum)}`),
    formatPriceInput,
    /** Rewrites a valid `text` as `formatPriceInput` would, and leaves any other unchanged. */
    normalizePriceInput: (text: string) => formatPriceInput(parsePrice(text, language)) || text,
    /** Parses the text of a validated price field; an empty field gives null. */
    parsePriceInput: (text: string) => parsePrice(text, language) ?? null,
  };
}
