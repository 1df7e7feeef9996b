import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Ticket from 'lucide-react-native/icons/ticket';

import { useOwnApplicationsInfiniteQuery } from '../../api/applications';
import { useEventsAwaitingDecisionInfiniteQuery } from '../../api/events';
import type { ApplicationResponse, EventResponse } from '../../api/generated';
import { getPageItems } from '../../api/pagination';
import { ApplicationStatusTag } from '../../components/events/StatusTags';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { CardListSkeleton } from '../../components/feedback/Skeleton';
import { NextPageFooter, PagedList } from '../../components/layout/PagedList';
import { Section } from '../../components/layout/Section';
import { ActivityCard } from '../../components/listings/ActivityCard';
import { Column } from '../../components/primitives/Flex';
import { Tag } from '../../components/primitives/Tag';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { BrowseEventsButton } from './BrowseEventsButton';
import { useEventText } from './useEventText';

const renderApplication = (application: ApplicationResponse) => (
  <ApplicationActivityCard application={application} />
);

/** The user's applications, below their own events that have applications to answer. */
export function OwnApplicationList() {
  const { t } = useTranslation();
  const applicationsQuery = useOwnApplicationsInfiniteQuery();
  const eventsQuery = useEventsAwaitingDecisionInfiniteQuery();
  const events = getPageItems(eventsQuery.currentData);
  const hasApplications = getPageItems(applicationsQuery.currentData).length > 0;
  const refetch = () => Promise.all([applicationsQuery.refetch(), eventsQuery.refetch()]);

  const header = (
    <Column gap="md">
      <Section title={t('applications.awaitingDecision')} variant="label">
        {events.map((event) => (
          <EventActivityCard key={event.id} event={event} />
        ))}
        {eventsQuery.hasNextPage && (
          <NextPageFooter isFetching={eventsQuery.isFetching} onPress={eventsQuery.fetchNextPage} />
        )}
      </Section>
      {hasApplications && <Section title={t('applications.sentByViewer')} variant="label" />}
    </Column>
  );
  const emptyState = (
    <QueryState query={eventsQuery} skeleton={<CardListSkeleton />}>
      {() => (
        <EmptyState
          icon={Ticket}
          tone="danger"
          title={t('applications.empty.title')}
          message={t('applications.empty.applicant')}
        >
          <BrowseEventsButton />
        </EmptyState>
      )}
    </QueryState>
  );

  return (
    <PagedList
      query={{ ...applicationsQuery, refetch }}
      renderItem={renderApplication}
      skeleton={<CardListSkeleton />}
      header={events.length > 0 ? header : undefined}
      emptyState={events.length === 0 && emptyState}
    />
  );
}

function ApplicationActivityCard({ application }: { application: ApplicationResponse }) {
  const navigation = useNavigation();
  const { formatDatesAndCity } = useEventText();

  return (
    <ActivityCard
      listing={application.event}
      subtitle={joinDetails(application.role, formatDatesAndCity(application.event))}
      status={<ApplicationStatusTag application={application} />}
      onPress={() => navigation.navigate('EventDetail', { eventId: application.eventId })}
    />
  );
}

function EventActivityCard({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDatesAndCity } = useEventText();
  const label = t('applications.pendingCount', { count: event.pendingApplicationCount ?? 0 });

  return (
    <ActivityCard
      listing={{ ...event, category: null }}
      subtitle={formatDatesAndCity(event)}
      status={<Tag icon={Clock} tone="accent" label={label} />}
      onPress={() =>
        navigation.navigate('EventPlan', { eventId: event.id, segment: 'applications' })
      }
    />
  );
}
