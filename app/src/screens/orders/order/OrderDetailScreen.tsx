import { useGetOrderQuery } from '../../../api/orders';
import { FavoriteButton } from '../../../components/cards/FavoriteButton';
import { getVisibleData, QueryState } from '../../../components/feedback/QueryState';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { useAccount } from '../../../store/hooks';
import { useListItemFallback } from '../../../store/useListItemFallback';
import type { RootScreenProps } from '../../routes';
import { OrderMenu } from './OrderMenu';
import { OwnerOrderView } from './OwnerOrderView';
import { PerformerOrderView } from './PerformerOrderView';

export function OrderDetailScreen({ route }: RootScreenProps<'OrderDetail'>) {
  const { orderId } = route.params;
  const account = useAccount();
  const orderQuery = useListItemFallback(useGetOrderQuery({ orderId }), orderId);
  const visibleOrder = getVisibleData(orderQuery);

  return (
    <Screen
      headerActions={
        visibleOrder && (
          <>
            {visibleOrder.ownerId !== account.id && (
              <FavoriteButton listingId={orderId} variant="plain" />
            )}
            <OrderMenu order={visibleOrder} />
          </>
        )
      }
    >
      <QueryState query={orderQuery} skeleton={<DetailSkeleton />}>
        {(order) =>
          order.ownerId === account.id ? (
            <OwnerOrderView order={order} onRefresh={orderQuery.refetch} />
          ) : (
            <PerformerOrderView order={order} onRefresh={orderQuery.refetch} />
          )
        }
      </QueryState>
    </Screen>
  );
}
