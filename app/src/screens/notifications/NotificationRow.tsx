import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';

import type { NotificationResponse } from '../../api/generated';
import { useMarkNotificationsReadMutation } from '../../api/notifications';
import { useIsNarrowWindow } from '../../components/layout/useIsNarrowWindow';
import { useOpenLink } from '../../components/notifications/useOpenLink';
import { Divider } from '../../components/primitives/Card';
import { Row } from '../../components/primitives/Flex';
import { IconTile } from '../../components/primitives/IconTile';
import { ListRow } from '../../components/primitives/ListRow';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { radius, size, spacing } from '../../theme/tokens';
import { KIND_APPEARANCES } from './kindAppearances';

const NARROW_TILE_SIZE = 32;
const UNREAD_DOT_SIZE = 10;
// A newer server can send a kind that this version of the app does not know.
const UNKNOWN_KIND_APPEARANCE = { icon: Bell, tone: 'neutral' } as const;

interface NotificationRowProps {
  notification: NotificationResponse;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

/** Draws its own part of its group's card, so that the list can recycle single rows. */
export function NotificationRow({
  notification,
  isFirstInGroup,
  isLastInGroup,
}: NotificationRowProps) {
  const { t, formatRecentInstant } = useTranslation();
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const openLink = useOpenLink();
  const [markRead] = useMarkNotificationsReadMutation();
  const { id, kind, title, body, link, isRead, createdAt } = notification;

  function openNotification() {
    if (!isRead) void markRead({ markNotificationsReadRequest: { ids: [id] } });
    openLink(link);
  }

  return (
    <View style={[styles.row, isFirstInGroup && styles.firstRow, isLastInGroup && styles.lastRow]}>
      {!isFirstInGroup && <Divider />}
      <ListRow
        leading={
          <IconTile
            {...(KIND_APPEARANCES[kind] ?? UNKNOWN_KIND_APPEARANCE)}
            size={isNarrowWindow ? NARROW_TILE_SIZE : undefined}
          />
        }
        title={title}
        subtitle={
          <Row gap="xs">
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {body}
            </Text>
            <Text variant="caption" color="textMuted" style={styles.time}>
              · {formatRecentInstant(createdAt)}
            </Text>
          </Row>
        }
        trailing={
          !isRead && (
            <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
          )
        }
        hasChevron={isRead && !isNarrowWindow}
        onPress={openNotification}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  time: { flexShrink: 0 },
  unreadDot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    marginHorizontal: (size.iconMedium - UNREAD_DOT_SIZE) / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
