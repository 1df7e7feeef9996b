import type { PriceUnit } from '../../api/generated';
import { useTranslation } from '../../i18n/useTranslation';
import { Text } from '../primitives/Text';

/** A `price` of 0 reads "Negotiable". */
export function UnitPrice({ price, unit }: { price: number; unit: PriceUnit }) {
  const { t, formatPrice } = useTranslation();
  if (price === 0) return <Text variant="price">{t('listings.negotiablePrice')}</Text>;

  return (
    <Text variant="price">
      {formatPrice(price)}{' '}
      <Text variant="small" color="textSecondary">
        {t(`cards.units.${unit}`)}
      </Text>
    </Text>
  );
}
