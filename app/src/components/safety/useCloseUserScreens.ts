import { CommonActions, type RouteProp, useNavigation } from '@react-navigation/native';

import { generatedApi } from '../../api/generated';
import { useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';

type RouteName = keyof ReactNavigation.RootParamList;
type RootRoute = {
  [Name in RouteName]: RouteProp<Pick<ReactNavigation.RootParamList, Name>, Name>;
}[RouteName];

/** Returns the id of the user whose profile or listing `route` shows. */
function selectOwnerId(state: RootState, { name, params }: RootRoute): string | undefined {
  const { getService, getOrder, getEvent, getEquipment } = generatedApi.endpoints;

  switch (name) {
    case 'PublicProfile':
    case 'UserReviews':
      return params.userId;
    case 'ServiceDetail':
      return getService.select({ serviceId: params.serviceId })(state).data?.ownerId;
    case 'OrderDetail':
      return getOrder.select({ orderId: params.orderId })(state).data?.ownerId;
    case 'EventDetail':
      return getEvent.select({ eventId: params.eventId })(state).data?.ownerId;
    case 'EquipmentDetail':
      return getEquipment.select({ equipmentId: params.equipmentId })(state).data?.ownerId;
    default:
      return undefined;
  }
}

/** A blocked or reported user's profile and listings are unavailable, so they leave the stack. */
export function useCloseUserScreens() {
  const navigation = useNavigation();
  const store = useAppStore();

  return function closeUserScreens(userId: string): void {
    navigation.dispatch((stack) => {
      const routes = stack.routes.filter(
        (route) => selectOwnerId(store.getState(), route as RootRoute) !== userId,
      );
      return CommonActions.reset({ ...stack, routes, index: routes.length - 1 });
    });
  };
}
