import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';

import { useGetEventPlanQuery } from '../../../api/events';
import type { EventResponse } from '../../../api/generated';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { getEventState } from '../../../components/events/eventSchedule';
import { EventStateTag } from '../../../components/events/StatusTags';
import { useOrganizerMenuItems } from '../../../components/events/useOrganizerMenuItems';
import { getVisibleData, QueryState } from '../../../components/feedback/QueryState';
import { SkeletonBlock } from '../../../components/feedback/Skeleton';
import { Screen, Toolbar } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ListingThumbnail } from '../../../components/listings/ListingCover';
import { Column, Row } from '../../../components/primitives/Flex';
import { Text } from '../../../components/primitives/Text';
import { MenuButton } from '../../../components/sheets/MenuSheet';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RootParams, RootScreenProps } from '../../routes';
import { EventApplicationList } from '../applications/EventApplicationList';
import { useEventText } from '../useEventText';
import { PlanView } from './PlanView';

const THUMBNAIL_SIZE = 64;

type Segment = RootParams['EventPlan']['segment'];

/** The organizer's private view of an event. */
export function OrganizerScreen({ route, navigation }: RootScreenProps<'EventPlan'>) {
  const { eventId, segment } = route.params;
  const planQuery = useGetEventPlanQuery({ eventId });
  const event = getVisibleData(planQuery)?.event;

  return (
    <Screen headerActions={event && <OrganizerMenu event={event} />}>
      <QueryState query={planQuery} skeleton={<OrganizerSkeleton />}>
        {(plan) => (
          <>
            <Toolbar>
              <EventHeader event={plan.event} />
              <Segments
                event={plan.event}
                value={segment}
                onChange={(value) => navigation.setParams({ segment: value })}
              />
            </Toolbar>
            {segment === 'plan' ? (
              <ScrollContent onRefresh={planQuery.refetch}>
                <PlanView plan={plan} />
              </ScrollContent>
            ) : (
              <EventApplicationList key={plan.event.id} event={plan.event} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function OrganizerMenu({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organizerItems = useOrganizerMenuItems(event);
  const viewItem = {
    label: t('events.view'),
    icon: Eye,
    onPress: () => navigation.navigate('EventDetail', { eventId: event.id }, { pop: true }),
  };
  return <MenuButton items={[viewItem, ...organizerItems]} />;
}

function EventHeader({ event }: { event: EventResponse }) {
  const { formatDatesAndCity } = useEventText();
  const state = getEventState(event);

  return (
    <Row gap="md">
      <ListingThumbnail url={event.coverUrl} category={null} size={THUMBNAIL_SIZE} />
      <Column fill gap="xxs">
        <Text role="heading" variant="section" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {formatDatesAndCity(event)}
        </Text>
        {state !== 'scheduled' && <EventStateTag state={state} />}
      </Column>
    </Row>
  );
}

interface SegmentsProps {
  event: EventResponse;
  value: Segment;
  onChange: (segment: Segment) => void;
}

function Segments({ event, value, onChange }: SegmentsProps) {
  const { t } = useTranslation();
  const badgeCount =
    getEventState(event) === 'scheduled' ? (event.pendingApplicationCount ?? 0) : 0;
  const segments = [
    { value: 'plan', label: t('events.plan.title') },
    { value: 'applications', label: t('applications.title'), badgeCount },
  ] as const;
  return <SegmentedControl segments={segments} value={value} onChange={onChange} />;
}

function OrganizerSkeleton() {
  return (
    <Toolbar>
      <Row gap="md">
        <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
        <Column fill gap="sm">
          <SkeletonBlock width="85%" height={20} />
          <SkeletonBlock width="50%" height={12} />
        </Column>
      </Row>
      <SkeletonBlock height={44} />
      <SkeletonBlock height={100} />
      <SkeletonBlock height={200} />
      <SkeletonBlock height={132} />
    </Toolbar>
  );
}
