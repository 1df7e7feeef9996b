import { useNavigation } from '@react-navigation/native';

import { useEventApplicationsInfiniteQuery } from '../../../api/applications';
import { useGetEventQuery } from '../../../api/events';
import type { EventResponse } from '../../../api/generated';
import { getPageItems } from '../../../api/pagination';
import { Button } from '../../../components/controls/Button';
import { getEventState } from '../../../components/events/eventSchedule';
import { useOrganizerMenuItems } from '../../../components/events/useOrganizerMenuItems';
import {
  ListingDetailLayout,
  ListingDetailState,
} from '../../../components/listings/ListingDetailLayout';
import { useShareMenuItem } from '../../../components/listings/useShareMenuItem';
import { useReportMenuItem } from '../../../components/safety/useSafetyMenuItems';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';
import { useListItemFallback } from '../../../store/useListItemFallback';
import type { RootScreenProps } from '../../routes';
import { EventOverview } from './EventOverview';
import { OwnApplicationCard, WithdrawButton } from './OwnApplication';

export function EventDetailScreen({ route }: RootScreenProps<'EventDetail'>) {
  const { eventId } = route.params;
  const account = useAccount();
  const eventQuery = useListItemFallback(useGetEventQuery({ eventId }), eventId);

  return (
    <ListingDetailState query={eventQuery}>
      {(event) =>
        event.organizerId === account.id ? (
          <OrganizerEventView event={event} onRefresh={eventQuery.refetch} />
        ) : (
          <VisitorEventView event={event} onRefresh={eventQuery.refetch} />
        )
      }
    </ListingDetailState>
  );
}

interface EventViewProps {
  event: EventResponse;
  onRefresh: () => unknown;
}

function OrganizerEventView({ event, onRefresh }: EventViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: eventId, applicationCount } = event;
  const isScheduled = getEventState(event) === 'scheduled';
  const shareItem = useShareMenuItem(event.title, `events/${eventId}`);
  const organizerItems = useOrganizerMenuItems(event);

  const actions = (
    <>
      {Boolean(applicationCount) && (
        <Button
          label={`${t('applications.title')} · ${applicationCount}`}
          variant="secondary"
          onPress={() =>
            navigation.navigate('EventPlan', { eventId, segment: 'applications' }, { pop: true })
          }
        />
      )}
      <Button
        label={t('events.plan.link')}
        onPress={() =>
          navigation.navigate('EventPlan', { eventId, segment: 'plan' }, { pop: true })
        }
      />
    </>
  );

  return (
    <ListingDetailLayout
      listing={event}
      menuItems={[isScheduled && shareItem, ...organizerItems]}
      actions={actions}
      onRefresh={onRefresh}
    >
      <EventOverview event={event} />
    </ListingDetailLayout>
  );
}

function VisitorEventView({ event, onRefresh }: EventViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareItem = useShareMenuItem(event.title, `events/${event.id}`);
  const reportItem = useReportMenuItem('event', event.id, navigation.goBack);
  // A visitor gets only their own applications, with any withdrawn ones last.
  const applicationsQuery = useEventApplicationsInfiniteQuery({ eventId: event.id });
  const [application] = getPageItems(applicationsQuery.currentData);
  const isScheduled = getEventState(event) === 'scheduled';

  function renderAction() {
    if (!isScheduled || application?.status === 'rejected') return null;
    if (application && application.status !== 'withdrawn')
      return <WithdrawButton applicationId={application.id} />;
    if (!event.isOpportunity) return null;
    return (
      <Button
        label={t(application ? 'applications.applyAgain' : 'applications.apply')}
        isLoading={applicationsQuery.isLoading}
        requiresConnection
        onPress={() => navigation.navigate('NewApplication', { eventId: event.id })}
      />
    );
  }

  return (
    <ListingDetailLayout
      listing={event}
      menuItems={[isScheduled && shareItem, reportItem]}
      actions={renderAction()}
      onRefresh={() => Promise.all([onRefresh(), applicationsQuery.refetch()])}
    >
      <EventOverview event={event}>
        {application && <OwnApplicationCard application={application} />}
      </EventOverview>
    </ListingDetailLayout>
  );
}
