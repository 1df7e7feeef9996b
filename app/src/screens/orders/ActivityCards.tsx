import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import TagIcon from 'lucide-react-native/icons/tag';

import type { OfferResponse, OrderResponse, ProjectResponse } from '../../api/generated';
import { useCityName } from '../../components/cities/cityNames';
import { TextButton } from '../../components/controls/TextButton';
import { ActivityCard } from '../../components/listings/ActivityCard';
import { useBudgetText } from '../../components/listings/useBudgetText';
import { Tag } from '../../components/primitives/Tag';
import { usePendingReviewAction } from '../../components/reviews/pendingReviews';
import { useUserName } from '../../components/users/useUserName';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';
import { OfferStatusTag, OrderStatusTag, ProjectStatusTag } from './StatusTags';

export function OrderActivityCard({ order }: { order: OrderResponse }) {
  const { formatDate } = useTranslation();
  const navigation = useNavigation();
  const getBudgetText = useBudgetText();
  const getCityName = useCityName();
  const getUserName = useUserName();
  const isOwner = useAccount().id === order.ownerId;
  const otherParty = isOwner ? order.targetPerformer : order.owner;

  return (
    <ActivityCard
      listing={{ ...order, coverUrl: order.photos[0] ?? null }}
      subtitle={joinDetails(
        order.neededDate && formatDate(order.neededDate),
        otherParty ? getUserName(otherParty) : getCityName(order.city),
      )}
      status={<OrderActivityTag order={order} isOwner={isOwner} />}
      price={getBudgetText(order)}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}

function OrderActivityTag({ order, isOwner }: { order: OrderResponse; isOwner: boolean }) {
  const { t } = useTranslation();
  if (!isOwner)
    return <Tag icon={Clock} tone="accent" label={t('projects.status.awaiting_viewer')} />;
  if (!order.pendingOfferCount) return <OrderStatusTag status={order.status} />;
  return (
    <Tag
      icon={TagIcon}
      tone="accent"
      label={t('orders.offerCount', { count: order.pendingOfferCount })}
    />
  );
}

export function OfferActivityCard({ offer }: { offer: OfferResponse }) {
  const { formatDate, formatPrice } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserName();

  return (
    <ActivityCard
      listing={offer.order}
      subtitle={joinDetails(
        offer.proposedDate && formatDate(offer.proposedDate),
        getUserName(offer.client),
      )}
      status={<OfferStatusTag offer={offer} />}
      price={formatPrice(offer.price)}
      onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
    />
  );
}

export function ProjectActivityCard({ project }: { project: ProjectResponse }) {
  const { formatDate, formatPrice } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserName();
  const otherParty = useAccount().id === project.clientId ? project.performer : project.client;
  const reviewAction = usePendingReviewAction({
    engagementType: 'project',
    engagementId: project.id,
  });

  return (
    <ActivityCard
      listing={project.order}
      subtitle={joinDetails(project.date && formatDate(project.date), getUserName(otherParty))}
      status={<ProjectStatusTag project={project} />}
      price={formatPrice(project.price)}
      actions={reviewAction && <TextButton {...reviewAction} />}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    />
  );
}
