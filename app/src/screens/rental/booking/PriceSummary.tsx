import type { DateRange } from '../../../components/calendar/dateRange';
import { ActionBarSummary } from '../../../components/layout/ActionBar';
import { countDays } from '../../../i18n/calendarDates';
import { useTranslation } from '../../../i18n/useTranslation';
import { calculateTotal } from './PriceBreakdown';

interface PriceSummaryProps {
  dailyPrice: number;
  range: DateRange | null;
  quantity: number;
}

/** The total for `range` in an action bar, or the daily price until there is a total. */
export function PriceSummary({ dailyPrice, range, quantity }: PriceSummaryProps) {
  const { t, formatDateRange, formatPrice } = useTranslation();
  if (!range || quantity === 0) {
    return <ActionBarSummary value={formatPrice(dailyPrice)} caption={t('equipment.perDay')} />;
  }

  const { startDate, endDate } = range;
  const total = calculateTotal({ dailyPrice, quantity, dayCount: countDays(startDate, endDate) });
  return (
    <ActionBarSummary value={formatPrice(total)} caption={formatDateRange(startDate, endDate)} />
  );
}
