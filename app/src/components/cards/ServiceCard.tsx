import type { ServiceResponse } from '../../api/generated';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { useCityName } from '../cities/cityNames';
import { useOpenListing } from '../listings/useOpenListing';
import { Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { Rating } from '../users/Rating';
import { useUserName } from '../users/useUserName';
import { PhotoCard } from './PhotoCard';
import { UnitPrice } from './UnitPrice';

export function ServiceCard({ service }: { service: ServiceResponse }) {
  const { t } = useTranslation();
  const getCityName = useCityName();
  const getUserName = useUserName();
  const openListing = useOpenListing();
  const isRated = service.owner.rating !== null;

  return (
    <PhotoCard
      listing={service}
      format="wide"
      coverUrl={service.photos[0]}
      onPress={() => openListing(service)}
    >
      <Row gap="md" align="flex-start">
        <Text variant="bodyStrong" numberOfLines={2} fill>
          {service.title}
        </Text>
        {isRated && <Rating user={service.owner} />}
      </Row>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {joinDetails(
          getUserName(service.owner),
          getCityName(service.city),
          !isRated && t('common.user.new'),
        )}
      </Text>
      <UnitPrice price={service.price} unit={service.priceUnit} />
    </PhotoCard>
  );
}
