import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';

import { type ServiceResponse, useGetServiceQuery } from '../../api/generated';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { useIsNarrowWindow } from '../../components/layout/useIsNarrowWindow';
import {
  ListingDetailLayout,
  ListingDetailState,
} from '../../components/listings/ListingDetailLayout';
import { useOwnerActions } from '../../components/listings/useOwnerActions';
import { useShareMenuItem } from '../../components/listings/useShareMenuItem';
import { CardList } from '../../components/primitives/Card';
import { useReportMenuItem } from '../../components/safety/useSafetyMenuItems';
import { OrderAlertPrompt } from '../../components/savedSearches/OrderAlertPrompt';
import { MessageButton } from '../../components/users/MessageButton';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';
import { useListItemFallback } from '../../store/useListItemFallback';
import type { RootScreenProps } from '../routes';
import { PerformerRow, ServicePrice, ServiceSummary } from './ServiceSummary';

export function ServiceDetailScreen({ route }: RootScreenProps<'ServiceDetail'>) {
  const { serviceId } = route.params;
  const account = useAccount();
  const serviceQuery = useListItemFallback(useGetServiceQuery({ serviceId }), serviceId);

  return (
    <ListingDetailState query={serviceQuery}>
      {(service) =>
        service.ownerId === account.id ? (
          <OwnerServiceView service={service} onRefresh={serviceQuery.refetch} />
        ) : (
          <ClientServiceView service={service} onRefresh={serviceQuery.refetch} />
        )
      }
    </ListingDetailState>
  );
}

interface ServiceViewProps {
  service: ServiceResponse;
  onRefresh: () => unknown;
}

function ClientServiceView({ service, onRefresh }: ServiceViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareItem = useShareMenuItem(service.title, `services/${service.id}`);
  const reportItem = useReportMenuItem('service', service.id, navigation.goBack);
  const isNarrowWindow = useIsNarrowWindow();

  function requestOrder() {
    navigation.navigate('NewOrder', {
      title: service.title,
      category: service.category,
      city: service.city,
      targetPerformerId: service.ownerId,
      targetPerformerName: service.owner.displayName,
    });
  }

  return (
    <ListingDetailLayout
      listing={service}
      menuItems={[shareItem, reportItem]}
      onRefresh={onRefresh}
      actions={
        <>
          <ServicePrice service={service} />
          <MessageButton
            participantId={service.ownerId}
            context={service}
            variant={isNarrowWindow ? 'icon' : 'secondary'}
          />
          <Button label={t('services.requestOrder')} requiresConnection onPress={requestOrder} />
        </>
      }
    >
      <ServiceSummary service={service}>
        <CardList>
          <PerformerRow performer={service.owner} />
        </CardList>
      </ServiceSummary>
    </ListingDetailLayout>
  );
}

function OwnerServiceView({ service, onRefresh }: ServiceViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareItem = useShareMenuItem(service.title, `services/${service.id}`);
  const { menuItems, openEditor, resumeListing } = useOwnerActions(service, navigation.goBack);

  return (
    <ListingDetailLayout
      listing={service}
      menuItems={[service.active && shareItem, ...menuItems]}
      onRefresh={onRefresh}
      actions={
        <>
          <ServicePrice service={service} />
          <Button
            label={t('services.edit')}
            icon={Pencil}
            requiresConnection
            onPress={openEditor}
          />
        </>
      }
    >
      <ServiceSummary service={service}>
        {service.active ? (
          <OrderAlertPrompt service={service} />
        ) : (
          <Banner
            icon={Pause}
            tone="accent"
            message={t('services.paused')}
            action={{
              label: t('listings.resume.action'),
              requiresConnection: true,
              onPress: resumeListing,
            }}
          />
        )}
      </ServiceSummary>
    </ListingDetailLayout>
  );
}
