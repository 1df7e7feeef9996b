import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type { OrderResponse } from '../../../api/generated';
import { useCloseOrderMutation, useDeleteOrderMutation } from '../../../api/orders';
import { showToast } from '../../../components/feedback/toast';
import { useShareMenuItem } from '../../../components/listings/useShareMenuItem';
import { useReportMenuItem } from '../../../components/safety/useSafetyMenuItems';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { MenuButton, type MenuItems } from '../../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';
import { usePostAgainMenuItem } from './usePostAgainMenuItem';

export function OrderMenu({ order }: { order: OrderResponse }) {
  const navigation = useNavigation();
  const isOwner = useAccount().id === order.ownerId;
  const ownerItems = useOwnerMenuItems(order);
  const shareItem = useShareMenuItem(order.title, `orders/${order.id}`);
  const reportItem = useReportMenuItem('order', order.id, navigation.goBack);
  const isPublic = order.status === 'open' && order.targetPerformerId === null;

  return <MenuButton items={[isPublic && shareItem, ...(isOwner ? ownerItems : [reportItem])]} />;
}

function useOwnerMenuItems(order: OrderResponse): MenuItems {
  const { id: orderId, status, eventId } = order;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const [closeOrder] = useCloseOrderMutation();
  const [deleteOrder] = useDeleteOrderMutation();
  const postAgainItem = usePostAgainMenuItem(order);

  function confirmClosing() {
    openSheet(
      <ConfirmSheet
        icon={Lock}
        isDestructive
        title={t('orders.close.title')}
        message={t('orders.close.message')}
        confirmLabel={t('orders.close.action')}
        onConfirm={() => closeOrder({ orderId }).unwrap()}
      />,
    );
  }

  function confirmDeletion() {
    if (status === 'in_progress') return showToast('error', t('orders.delete.blocked'));
    openSheet(
      <ConfirmSheet
        icon={Trash}
        isDestructive
        title={t('orders.delete.title')}
        message={t('orders.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={async () => {
          await deleteOrder({ orderId }).unwrap();
          showToast('success', t('orders.delete.done'));
          navigation.goBack();
        }}
      />,
    );
  }

  return [
    eventId !== null && {
      label: t('events.plan.open'),
      icon: ListChecks,
      onPress: () => navigation.navigate('EventPlan', { eventId, segment: 'plan' }, { pop: true }),
    },
    (status === 'draft' || status === 'open') && {
      label: t('common.edit'),
      icon: Pencil,
      requiresConnection: true,
      onPress: () => navigation.navigate('EditOrder', { orderId }),
    },
    status === 'open' && {
      label: t('orders.close.action'),
      icon: Lock,
      requiresConnection: true,
      onPress: confirmClosing,
    },
    status === 'closed' && postAgainItem,
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      requiresConnection: true,
      onPress: confirmDeletion,
    },
  ];
}
