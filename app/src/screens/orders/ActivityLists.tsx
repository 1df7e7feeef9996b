import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import TagIcon from 'lucide-react-native/icons/tag';

import type { OfferResponse, OrderResponse, ProjectResponse } from '../../api/generated';
import { useOwnOffersInfiniteQuery } from '../../api/offers';
import { useOwnOrdersInfiniteQuery, useReceivedOrdersInfiniteQuery } from '../../api/orders';
import { useOwnProjectsInfiniteQuery } from '../../api/projects';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { CardListSkeleton } from '../../components/feedback/Skeleton';
import { PagedList } from '../../components/layout/PagedList';
import { useRoleGate } from '../../components/users/useRoleGate';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';
import { OfferActivityCard, OrderActivityCard, ProjectActivityCard } from './ActivityCards';

const renderOrder = (order: OrderResponse) => <OrderActivityCard order={order} />;
const renderOffer = (offer: OfferResponse) => <OfferActivityCard offer={offer} />;
const renderProject = (project: ProjectResponse) => <ProjectActivityCard project={project} />;

export function OwnOrderList() {
  const { t } = useTranslation();
  const ordersQuery = useOwnOrdersInfiniteQuery();

  const emptyState = (
    <EmptyState
      icon={ClipboardList}
      tone="success"
      title={t('orders.empty.title')}
      message={t('orders.empty.message')}
    >
      <PostOrderButton />
    </EmptyState>
  );
  return (
    <PagedList
      query={ordersQuery}
      renderItem={renderOrder}
      skeleton={<CardListSkeleton />}
      emptyState={emptyState}
    />
  );
}

export function ReceivedOrderList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runWithRole = useRoleGate();
  const ordersQuery = useReceivedOrdersInfiniteQuery();

  const emptyState = (
    <EmptyState
      icon={Inbox}
      tone="info"
      title={t('orders.noRequests.title')}
      message={t('orders.noRequests.message')}
    >
      <Button
        label={t('orders.noRequests.action')}
        variant="solid"
        isCompact
        requiresConnection
        onPress={() => runWithRole('performer', () => navigation.navigate('NewService'))}
      />
    </EmptyState>
  );
  return (
    <PagedList
      query={ordersQuery}
      renderItem={renderOrder}
      skeleton={<CardListSkeleton />}
      emptyState={emptyState}
    />
  );
}

export function OwnOfferList() {
  const { t } = useTranslation();
  const offersQuery = useOwnOffersInfiniteQuery();

  const emptyState = (
    <EmptyState icon={TagIcon} title={t('offers.empty.title')} message={t('offers.empty.message')}>
      <BrowseOrdersButton />
    </EmptyState>
  );
  return (
    <PagedList
      query={offersQuery}
      renderItem={renderOffer}
      skeleton={<CardListSkeleton />}
      emptyState={emptyState}
    />
  );
}

export function OwnProjectList() {
  const { t } = useTranslation();
  const isPerformer = useAccount().roles.includes('performer');
  const projectsQuery = useOwnProjectsInfiniteQuery();

  const emptyState = (
    <EmptyState
      icon={BriefcaseBusiness}
      tone="info"
      title={t('projects.empty.title')}
      message={t('projects.empty.message')}
    >
      {isPerformer ? <BrowseOrdersButton /> : <PostOrderButton />}
    </EmptyState>
  );
  return (
    <PagedList
      query={projectsQuery}
      renderItem={renderProject}
      skeleton={<CardListSkeleton />}
      emptyState={emptyState}
    />
  );
}

function PostOrderButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('orders.post')}
      variant="solid"
      isCompact
      requiresConnection
      onPress={() => navigation.navigate('NewOrder')}
    />
  );
}

function BrowseOrdersButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('orders.browse')}
      variant="solid"
      isCompact
      onPress={() =>
        navigation.navigate('Home', { screen: 'Discover', params: { listingType: 'order' } })
      }
    />
  );
}
