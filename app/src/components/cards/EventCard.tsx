import Megaphone from 'lucide-react-native/icons/megaphone';

import type { EventResponse } from '../../api/generated';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';
import { useCityName } from '../cities/cityNames';
import { useIsNarrowWindow } from '../layout/useIsNarrowWindow';
import { useOpenListing } from '../listings/useOpenListing';
import { Column, Row } from '../primitives/Flex';
import { Tag } from '../primitives/Tag';
import { Text } from '../primitives/Text';
import { PhotoCard } from './PhotoCard';

export function EventCard({ event }: { event: EventResponse }) {
  const { t, formatDate, formatTime } = useTranslation();
  const styles = useStyles();
  const getCityName = useCityName();
  const openListing = useOpenListing();
  const maxRoleCount = useIsNarrowWindow() ? 1 : 2;
  const hiddenRoleCount = event.rolesWanted.length - maxRoleCount;

  return (
    <PhotoCard
      listing={event}
      format="banner"
      coverUrl={event.coverUrl}
      badge={<DateBadge instant={event.startsAt} />}
      onPress={() => openListing(event)}
    >
      <Text variant="bodyStrong" numberOfLines={2}>
        {event.title}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {joinDetails(
          formatDate(event.startsAt),
          formatTime(event.startsAt),
          getCityName(event.city),
        )}
      </Text>
      {event.isOpportunity && event.status === 'published' && (
        <Row wrap gap="xs" style={styles.tags}>
          <Tag label={t('cards.wanted')} tone="accent" icon={Megaphone} />
          {event.rolesWanted.slice(0, maxRoleCount).map((role) => (
            <Tag key={role} label={role} />
          ))}
          {hiddenRoleCount > 0 && <Tag label={`+${hiddenRoleCount}`} />}
        </Row>
      )}
    </PhotoCard>
  );
}

function DateBadge({ instant }: { instant: number }) {
  const { formatShortMonth } = useTranslation();
  return (
    <Column align="center" style={useStyles().dateBadge}>
      <Text variant="label" color="accentOnPhotoControl">
        {formatShortMonth(instant).replace('.', '')}
      </Text>
      <Text variant="section" color="onPhotoControl">
        {new Date(instant).getDate()}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  tags: { paddingTop: spacing.xs },
  dateBadge: {
    minWidth: 50,
    paddingHorizontal: spacing.sm,
    paddingTop: 6,
    paddingBottom: spacing.xxs,
    borderRadius: radius.tag,
    backgroundColor: colors.photoControl,
  },
}));
