import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';

import type { OrderResponse } from '../../../api/generated';
import type { MenuItem } from '../../../components/sheets/MenuSheet';
import { useTranslation } from '../../../i18n/useTranslation';
import { hasPastDate } from './neededDate';

/** Opens the editor of a new public order, filled in from `order`. */
export function usePostAgainMenuItem(order: OrderResponse): MenuItem {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, category, description, budgetMin, budgetMax, city } = order;
  const neededDate = hasPastDate(order) ? null : order.neededDate;
  const initialValues = { title, category, description, budgetMin, budgetMax, city, neededDate };

  return {
    label: t('orders.postAgain'),
    icon: Repeat,
    requiresConnection: true,
    onPress: () => navigation.navigate('NewOrder', { ...initialValues, sourceOrderId: order.id }),
  };
}
