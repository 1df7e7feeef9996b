import { useNavigation } from '@react-navigation/native';

import type { EquipmentResponse } from '../../api/generated';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { useCityName } from '../cities/cityNames';
import { Text } from '../primitives/Text';
import { PhotoCard } from './PhotoCard';
import { UnitPrice } from './UnitPrice';

/** The dates and the event plan that pre-fill a booking request. */
export type BookingDefaults = Omit<ReactNavigation.RootParamList['EquipmentDetail'], 'equipmentId'>;

interface EquipmentCardProps {
  equipment: EquipmentResponse;
  bookingDefaults?: BookingDefaults;
}

export function EquipmentCard({ equipment, bookingDefaults }: EquipmentCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCityName = useCityName();

  return (
    <PhotoCard
      listing={equipment}
      format="tile"
      coverUrl={equipment.photos[0]}
      onPress={() =>
        navigation.navigate('EquipmentDetail', { equipmentId: equipment.id, ...bookingDefaults })
      }
    >
      <Text variant="bodyStrong" numberOfLines={2}>
        {equipment.name}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {joinDetails(
          getCityName(equipment.city),
          t('cards.unitCount', { count: equipment.quantity }),
        )}
      </Text>
      <UnitPrice price={equipment.dailyPrice} unit="day" />
    </PhotoCard>
  );
}
