import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Megaphone from 'lucide-react-native/icons/megaphone';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { useEventApplicationsInfiniteQuery } from '../../../api/applications';
import type { ApplicationResponse, ApplicationStatus, EventResponse } from '../../../api/generated';
import { getPageItems } from '../../../api/pagination';
import { Button } from '../../../components/controls/Button';
import { Chip, ChipScroller } from '../../../components/controls/Chip';
import { getEventState } from '../../../components/events/eventSchedule';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { CardListSkeleton } from '../../../components/feedback/Skeleton';
import { PagedList } from '../../../components/layout/PagedList';
import { Toolbar } from '../../../components/layout/Screen';
import { useShareMenuItem } from '../../../components/listings/useShareMenuItem';
import { OptionsSheet } from '../../../components/sheets/OptionsSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useTranslation } from '../../../i18n/useTranslation';
import { ApplicantCard } from './ApplicantCard';

const STATUSES: ApplicationStatus[] = ['pending', 'accepted', 'rejected', 'withdrawn'];

type StatusFilter = ApplicationStatus | 'all';

const renderApplication = (application: ApplicationResponse) => (
  <ApplicantCard key={application.id} application={application} />
);

/** The applications that the organizer of `event` has received. */
export function EventApplicationList({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<StatusFilter>('all');
  const [selectedRole, setSelectedRole] = useState<string>();
  const applicationsQuery = useEventApplicationsInfiniteQuery({
    eventId: event.id,
    role: selectedRole,
    status: status === 'all' ? undefined : status,
  });
  const isFiltered = status !== 'all' || selectedRole !== undefined;
  const hasApplications = getPageItems(applicationsQuery.currentData).length > 0;

  function clearFilters() {
    setStatus('all');
    setSelectedRole(undefined);
  }

  const noMatchState = (
    <EmptyState
      icon={SearchX}
      title={t('applications.noMatch.title')}
      message={t('applications.noMatch.message')}
    >
      <Button
        label={t('applications.filter.clear')}
        variant="solid"
        isCompact
        onPress={clearFilters}
      />
    </EmptyState>
  );

  return (
    <>
      {(isFiltered || hasApplications) && (
        <Toolbar>
          <ChipScroller>
            <StatusChip status={status} onChange={setStatus} />
            {event.rolesWanted.map((role) => (
              <Chip
                key={role}
                label={role}
                isSelected={role === selectedRole}
                onPress={() => setSelectedRole(role === selectedRole ? undefined : role)}
              />
            ))}
          </ChipScroller>
        </Toolbar>
      )}
      <PagedList
        query={applicationsQuery}
        renderItem={renderApplication}
        skeleton={<CardListSkeleton />}
        emptyState={isFiltered ? noMatchState : <NoApplicationsState event={event} />}
      />
    </>
  );
}

function StatusChip({
  status,
  onChange,
}: {
  status: StatusFilter;
  onChange: (status: StatusFilter) => void;
}) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const getLabel = (value: StatusFilter) =>
    t(value === 'all' ? 'applications.filter.allStatuses' : `applications.status.${value}`);
  const options = ['all' as const, ...STATUSES].map((value) => ({ value, label: getLabel(value) }));

  return (
    <Chip
      icon={ListFilter}
      label={getLabel(status)}
      isSelected={status !== 'all'}
      onPress={() =>
        openSheet(
          <OptionsSheet
            title={t('applications.filter.status')}
            options={options}
            value={status}
            onSelect={onChange}
          />,
        )
      }
    />
  );
}

function NoApplicationsState({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareItem = useShareMenuItem(event.title, `events/${event.id}`);

  if (getEventState(event) !== 'scheduled') {
    return (
      <EmptyState
        icon={Inbox}
        tone="neutral"
        title={t('applications.closed.title')}
        message={t('applications.closed.notScheduled')}
      />
    );
  }
  if (!event.isOpportunity) {
    return (
      <EmptyState
        icon={Megaphone}
        title={t('applications.closed.title')}
        message={t('applications.closed.notOpportunity')}
      >
        <Button
          label={t('common.edit')}
          variant="solid"
          isCompact
          requiresConnection
          onPress={() => navigation.navigate('EditEvent', { eventId: event.id })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Inbox}
      tone="info"
      title={t('applications.empty.title')}
      message={t('applications.empty.organizer')}
    >
      <Button label={shareItem.label} variant="solid" isCompact onPress={shareItem.onPress} />
    </EmptyState>
  );
}
