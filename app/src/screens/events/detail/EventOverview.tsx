import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import type { EventResponse } from '../../../api/generated';
import { useCalendarMenuItem } from '../../../components/agenda/useCalendarMenuItem';
import { useCityName } from '../../../components/cities/cityNames';
import { TextButton } from '../../../components/controls/TextButton';
import { getEventState } from '../../../components/events/eventSchedule';
import { EVENT_APPEARANCES } from '../../../components/events/StatusTags';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/primitives/Card';
import { Description } from '../../../components/primitives/Description';
import { Column, Row } from '../../../components/primitives/Flex';
import { Icon, type IconComponent } from '../../../components/primitives/Icon';
import { IconTile } from '../../../components/primitives/IconTile';
import { Tag } from '../../../components/primitives/Tag';
import { Text } from '../../../components/primitives/Text';
import { MessageButton } from '../../../components/users/MessageButton';
import { UserRow } from '../../../components/users/UserRow';
import { useTranslation } from '../../../i18n/useTranslation';
import type { Tone } from '../../../theme/colors';
import { size, spacing } from '../../../theme/tokens';
import { useEventText } from '../useEventText';

/** What everyone sees of `event`. `children` go between its key facts and its description. */
export function EventOverview({ event, children }: PropsWithChildren<{ event: EventResponse }>) {
  const { t } = useTranslation();
  const getCityName = useCityName();

  return (
    <>
      <EventStateBanner event={event} />
      <Column>
        <Column gap="md">
          <ScheduleRow event={event} />
          <FactRow
            icon={MapPin}
            tone="neutral"
            title={getCityName(event.city)}
            caption={event.venue}
          />
        </Column>
        <UserRow
          user={event.owner}
          caption={t('events.organizer')}
          action={<MessageButton participantId={event.organizerId} context={event} />}
        />
        <Column gap="md">
          {children}
          {event.isOpportunity && getEventState(event) === 'scheduled' && (
            <RolesCard roles={event.rolesWanted} />
          )}
          <Description text={event.description} />
        </Column>
      </Column>
    </>
  );
}

function EventStateBanner({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const state = getEventState(event);
  if (state === 'scheduled') return null;

  const message = event.cancelReason
    ? t('events.cancelledWithReason', { reason: event.cancelReason })
    : t(`events.status.${state}`);
  return <Banner message={message} {...EVENT_APPEARANCES[state]} />;
}

function ScheduleRow({ event }: { event: EventResponse }) {
  const { formatEventDates, formatEventTimes } = useEventText();
  const calendarItem = useCalendarMenuItem('event', event.id);

  return (
    <FactRow
      icon={Calendar}
      tone="accent"
      title={formatEventDates(event)}
      caption={formatEventTimes(event)}
    >
      {getEventState(event) === 'scheduled' && <TextButton {...calendarItem} />}
    </FactRow>
  );
}

type FactRowProps = PropsWithChildren<{
  icon: IconComponent;
  tone: Tone;
  title: string;
  caption: string | null;
}>;

/** Unlike the action of a ListRow, `children` wrap below a text that needs the whole width. */
function FactRow({ icon, tone, title, caption, children }: FactRowProps) {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Row fill wrap justify="space-between" style={styles.factContent}>
        <Column accessible gap="xxs" justify="center" style={styles.factText}>
          <Text variant="bodyStrong">{title}</Text>
          {caption !== null && (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          )}
        </Column>
        {children}
      </Row>
    </Row>
  );
}

function RolesCard({ roles }: { roles: string[] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="sm">
        <Icon icon={Megaphone} size={size.iconMedium} />
        <Text role="heading" variant="bodyStrong">
          {t(roles.length > 0 ? 'events.lookingFor' : 'events.lookingForPeople')}
        </Text>
      </Row>
      {roles.length > 0 && (
        <Row wrap gap="sm">
          {roles.map((role) => (
            <Tag key={role} label={role} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  factContent: { columnGap: spacing.lg },
  factText: { maxWidth: '100%', minHeight: size.touchTarget },
});
