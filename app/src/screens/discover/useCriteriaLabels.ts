import type { ListingSearch } from '../../api/discovery';
import { useCityName } from '../../components/cities/cityNames';
import { useTranslation } from '../../i18n/useTranslation';
import { getDateRange } from './searchCriteria';

/** Returns the filters of `search` as the user reads them. Only the city always has a label. */
export function useCriteriaLabels(search: ListingSearch) {
  const { t, formatDateRange, formatPrice, formatPriceRange } = useTranslation();
  const getCityName = useCityName();
  const { category, city, isOpportunity, priceMin, priceMax } = search;
  const dateRange = getDateRange(search);

  function getPriceLabel(): string | null {
    if (priceMin != null && priceMax != null) return formatPriceRange(priceMin, priceMax);
    if (priceMin != null) return t('discover.filters.priceFrom', { price: formatPrice(priceMin) });
    if (priceMax != null) return t('discover.filters.priceUpTo', { price: formatPrice(priceMax) });
    return null;
  }

  return {
    city: city ? getCityName(city) : t('common.city.all'),
    category: category && t(`listings.categories.${category}`),
    price: getPriceLabel(),
    dates: dateRange && formatDateRange(dateRange.startDate, dateRange.endDate),
    opportunity: isOpportunity ? t('discover.filters.opportunities') : null,
  };
}
