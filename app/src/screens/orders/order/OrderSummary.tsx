import Calendar from 'lucide-react-native/icons/calendar';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';

import type { OrderResponse } from '../../../api/generated';
import { useCityName } from '../../../components/cities/cityNames';
import { Banner } from '../../../components/feedback/Banner';
import { getCategoryAppearance } from '../../../components/listings/categories';
import { useBudgetText } from '../../../components/listings/useBudgetText';
import { PhotoStrip } from '../../../components/photos/PhotoStrip';
import { Description } from '../../../components/primitives/Description';
import { IconLabel, IconLabelRow } from '../../../components/primitives/IconLabel';
import { StatsCard } from '../../../components/primitives/StatsCard';
import { Text } from '../../../components/primitives/Text';
import { useUserName } from '../../../components/users/useUserName';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';
import { OrderStatusTag } from '../StatusTags';

export function OrderSummary({ order }: { order: OrderResponse }) {
  const { t, formatDate } = useTranslation();
  const getBudgetText = useBudgetText();
  const getCityName = useCityName();
  const getUserName = useUserName();
  const isOwner = useAccount().id === order.ownerId;
  const budgetText = getBudgetText(order);
  const dateText = order.neededDate ? formatDate(order.neededDate) : t('orders.anyDate');

  return (
    <>
      <OrderStatusTag status={order.status} />
      <Text role="heading" variant="title">
        {order.title}
      </Text>
      <IconLabelRow>
        {isOwner && <IconLabel icon={Wallet} label={budgetText} />}
        {isOwner && <IconLabel icon={Calendar} label={dateText} />}
        <IconLabel icon={MapPin} label={getCityName(order.city)} />
        <IconLabel
          icon={getCategoryAppearance(order.category).icon}
          label={t(`listings.categories.${order.category}`)}
        />
      </IconLabelRow>
      {!isOwner && (
        <StatsCard
          stats={[
            { value: budgetText, label: t('orders.budget') },
            { value: dateText, label: t('orders.neededDate') },
          ]}
        />
      )}
      {order.targetPerformer && order.status !== 'closed' && (
        <Banner
          icon={Lock}
          message={
            isOwner
              ? t('orders.privateForTarget', { name: getUserName(order.targetPerformer) })
              : t('orders.privateForViewer')
          }
        />
      )}
      <Description text={order.description} />
      <PhotoStrip urls={order.photos} />
    </>
  );
}
