import { useNavigation } from '@react-navigation/native';

import type { ListingSummary } from '../../api/generated';

export function useOpenListing() {
  const navigation = useNavigation();

  return function openListing({
    id,
    listingType,
  }: Pick<ListingSummary, 'id' | 'listingType'>): void {
    switch (listingType) {
      case 'service':
        return navigation.navigate('ServiceDetail', { serviceId: id });
      case 'order':
        return navigation.navigate('OrderDetail', { orderId: id });
      case 'event':
        return navigation.navigate('EventDetail', { eventId: id });
      case 'equipment':
        return navigation.navigate('EquipmentDetail', { equipmentId: id });
    }
  };
}
