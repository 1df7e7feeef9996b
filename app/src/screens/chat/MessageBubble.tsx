import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { View } from 'react-native';

import { Photo } from '../../components/photos/Photo';
import { Row } from '../../components/primitives/Flex';
import { Icon } from '../../components/primitives/Icon';
import { IconLabel } from '../../components/primitives/IconLabel';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { radius, size, spacing } from '../../theme/tokens';
import { fontFamily } from '../../theme/typography';
import {
  type ChatMessage,
  type DeliveryStatus,
  describeMessage,
  getMessagePhotoUrl,
  getMessageTime,
  isHidden,
  isUnsent,
} from './chatMessages';
import { LinkedText } from './LinkedText';
import { MessageMenu } from './MessageMenu';

const STATUS_ICONS = { sending: Clock, sent: Check, read: CheckCheck, failed: null };
const MIN_PHOTO_ASPECT_RATIO = 3 / 4;
const MAX_PHOTO_ASPECT_RATIO = 2;
const SENDER_CORNER_RADIUS = 6;

interface MessageBubbleProps {
  message: ChatMessage;
  /** Null for a message from the other participant. */
  status: DeliveryStatus | null;
}

export function MessageBubble({ message, status }: MessageBubbleProps) {
  const { t, formatTime } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();

  const isOwn = status !== null;
  const photoUrl = getMessagePhotoUrl(message);
  const time = formatTime(getMessageTime(message));
  const statusIcon = status && STATUS_ICONS[status];
  const textFooterColor = isOwn ? 'textInverse' : 'textSecondary';
  const footerColor = photoUrl ? 'onPhotoScrim' : textFooterColor;
  const bubbleStyle = [styles.bubble, isOwn ? styles.own : styles.incoming];

  function openMenu() {
    void Haptics.selectionAsync();
    openSheet(<MessageMenu message={message} isOwn={isOwn} />);
  }

  function openPhoto() {
    if (photoUrl)
      navigation.navigate('PhotoViewer', { urls: [photoUrl], initialIndex: 0, isPrivate: true });
  }

  if (isHidden(message)) {
    return (
      <View style={[bubbleStyle, styles.hidden]}>
        <IconLabel icon={EyeOff} label={describeMessage(message, t)} />
      </View>
    );
  }

  // The user's own stored photo can be neither copied, reported nor deleted.
  const hasMenu = !photoUrl || !isOwn || status === 'failed';
  return (
    <Touchable
      role={photoUrl ? 'button' : 'article'}
      aria-label={joinDetails(
        describeMessage(message, t),
        time,
        status && t(`chat.status.${status}`),
      )}
      accessibilityActions={hasMenu ? [{ name: 'longpress', label: t('common.moreActions') }] : []}
      onAccessibilityAction={openMenu}
      onLongPress={hasMenu ? openMenu : undefined}
      onPress={openPhoto}
      style={[bubbleStyle, photoUrl !== null && styles.photoBubble]}
    >
      {photoUrl ? (
        <Photo
          url={photoUrl}
          size="full"
          isPrivate
          style={{ aspectRatio: getPhotoAspectRatio(message) }}
        />
      ) : (
        <LinkedText
          text={message.text}
          color={isOwn ? 'textInverse' : 'text'}
          onLongPress={openMenu}
        />
      )}
      <Row gap="xs" style={photoUrl ? styles.photoFooter : styles.textFooter}>
        <Text variant="micro" color={footerColor} style={styles.time}>
          {time}
        </Text>
        {statusIcon && <Icon icon={statusIcon} size={size.iconTiny} color={footerColor} />}
      </Row>
    </Touchable>
  );
}

function getPhotoAspectRatio(message: ChatMessage): number {
  if (isUnsent(message) || !message.photoWidth || !message.photoHeight) return 1;
  const aspectRatio = message.photoWidth / message.photoHeight;
  return Math.min(Math.max(aspectRatio, MIN_PHOTO_ASPECT_RATIO), MAX_PHOTO_ASPECT_RATIO);
}

const useStyles = createStyles((colors) => ({
  bubble: {
    maxWidth: '80%',
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SENDER_CORNER_RADIUS,
    backgroundColor: colors.text,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: SENDER_CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  hidden: { backgroundColor: colors.surfaceMuted },
  photoBubble: {
    width: '68%',
    paddingHorizontal: 0,
    paddingVertical: 0,
    backgroundColor: colors.surfaceMuted,
  },
  textFooter: { alignSelf: 'flex-end', opacity: 0.8 },
  photoFooter: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.photoScrim,
  },
  time: { fontFamily: fontFamily.regular },
}));
