import type { OrderResponse } from '../../api/generated';
import { useTranslation } from '../../i18n/useTranslation';

export function useBudgetText() {
  const { t, formatPrice, formatPriceRange } = useTranslation();

  return function getBudgetText({
    budgetMin,
    budgetMax,
  }: Pick<OrderResponse, 'budgetMin' | 'budgetMax'>): string {
    if (budgetMin && budgetMin === budgetMax) return formatPrice(budgetMin);
    if (budgetMin && budgetMax) return formatPriceRange(budgetMin, budgetMax);
    if (budgetMin) return t('listings.priceFrom', { price: formatPrice(budgetMin) });
    if (budgetMax) return t('listings.priceUpTo', { price: formatPrice(budgetMax) });
    return t('listings.negotiableBudget');
  };
}
