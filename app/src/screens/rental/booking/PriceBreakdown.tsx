import { StyleSheet } from 'react-native';

import type { BookingResponse } from '../../../api/generated';
import { Card, Divider } from '../../../components/primitives/Card';
import { Row } from '../../../components/primitives/Flex';
import { Text } from '../../../components/primitives/Text';
import { useTranslation } from '../../../i18n/useTranslation';

type BookingTerms = Pick<BookingResponse, 'dailyPrice' | 'deposit' | 'quantity' | 'dayCount'>;

/** Multiplies in whole kopiykas, because 1.1 * 100 is 110.00000000000001 in floating point. */
function multiplyPrice(price: number, factor: number): number {
  return (Math.round(price * 100) * factor) / 100;
}

export function calculateTotal({
  dailyPrice,
  quantity,
  dayCount,
}: Omit<BookingTerms, 'deposit'>): number {
  return multiplyPrice(dailyPrice, quantity * dayCount);
}

export function PriceBreakdown({ terms }: { terms: BookingTerms }) {
  const { t, formatPrice } = useTranslation();
  const { dailyPrice, deposit, quantity, dayCount } = terms;
  const totalText = formatPrice(calculateTotal(terms));
  const factors = [
    formatPrice(dailyPrice),
    t('bookings.unitCount', { count: quantity }),
    t('bookings.dayCount', { count: dayCount }),
  ];

  return (
    <Card>
      <BreakdownLine label={factors.join(' × ')} amountText={totalText} />
      <Divider />
      <Row accessible wrap gap="sm">
        <Text variant="bodyStrong">{t('bookings.total')}</Text>
        <Text testID="booking-total" variant="section" style={styles.amount}>
          {totalText}
        </Text>
      </Row>
      {deposit > 0 && (
        <BreakdownLine
          label={t('bookings.deposit')}
          amountText={formatPrice(multiplyPrice(deposit, quantity))}
        />
      )}
    </Card>
  );
}

function BreakdownLine({ label, amountText }: { label: string; amountText: string }) {
  return (
    <Row accessible wrap gap="xs">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.amount}>
        {amountText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { marginLeft: 'auto' } });
