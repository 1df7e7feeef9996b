import BellRing from 'lucide-react-native/icons/bell-ring';

import type { ServiceResponse } from '../../api/generated';
import { getPageItems } from '../../api/pagination';
import { useSavedSearchesInfiniteQuery } from '../../api/savedSearches';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { orderAlertDismissed } from '../../store/preferences';
import { useCityName } from '../cities/cityNames';
import { Button } from '../controls/Button';
import { Card, CardActions } from '../primitives/Card';
import { Column, Row } from '../primitives/Flex';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import { useSaveSearch } from './useSaveSearch';

/**
 * Offers the owner of `service` a saved search for orders in its category and city. It renders
 * nothing for a user who has dismissed it or already has a saved search for orders.
 */
export function OrderAlertPrompt({ service: { category, city } }: { service: ServiceResponse }) {
  const { t } = useTranslation();
  const getCityName = useCityName();
  const { currentData: savedSearchPages } = useSavedSearchesInfiniteQuery();
  const saveSearch = useSaveSearch();
  const dispatch = useAppDispatch();
  const isDismissed = useAppSelector((state) => state.preferences.isOrderAlertDismissed);

  const hasOrderSearch = getPageItems(savedSearchPages).some(
    ({ listingType }) => listingType === 'order',
  );
  if (!savedSearchPages || hasOrderSearch || isDismissed) return null;

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={BellRing} />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{t('discover.orderAlert.title')}</Text>
          <Text variant="small" color="textSecondary">
            {t('discover.orderAlert.message', {
              category: t(`listings.categories.${category}`),
              city: getCityName(city),
            })}
          </Text>
        </Column>
      </Row>
      <CardActions>
        <Button
          label={t('discover.orderAlert.dismiss')}
          variant="secondary"
          isCompact
          onPress={() => dispatch(orderAlertDismissed())}
        />
        <Button
          label={t('discover.notifyMe')}
          variant="solid"
          isCompact
          requiresConnection
          onPress={() => saveSearch({ listingType: 'order', category, city })}
        />
      </CardActions>
    </Card>
  );
}
