import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/controls/TextButton';
import { Column, Row } from '../../components/primitives/Flex';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import type { CalendarDate } from '../../i18n/calendarDates';
import { useTranslation } from '../../i18n/useTranslation';
import type { UnsentMessage } from '../../store/unsentMessages';
import { size, spacing } from '../../theme/tokens';
import { type ChatMessage, type DeliveryStatus, isUnsent } from './chatMessages';
import { MessageBubble } from './MessageBubble';
import { useDayLabel } from './useDayLabel';
import { useSendMessages } from './useSendMessages';

interface MessageRowProps {
  message: ChatMessage;
  status: DeliveryStatus | null;
  separatorDate: CalendarDate | null;
}

export const MessageRow = memo(function MessageRow({
  message,
  status,
  separatorDate,
}: MessageRowProps) {
  const getDayLabel = useDayLabel();
  const hasFailed = isUnsent(message) && status === 'failed';

  return (
    <Column testID="message-row" style={!hasFailed && styles.row}>
      {separatorDate !== null && (
        <Text
          role="heading"
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.separator}
        >
          {getDayLabel(separatorDate)}
        </Text>
      )}
      <MessageBubble message={message} status={status} />
      {hasFailed && <RetryPrompt key={message.clientMessageId} message={message} />}
    </Column>
  );
});

function RetryPrompt({ message }: { message: UnsentMessage }) {
  const { t } = useTranslation();
  const sendMessages = useSendMessages();

  return (
    <Row gap="xs" justify="flex-end">
      <Icon icon={CircleAlert} size={size.iconTiny} color="dangerText" />
      <Text role="alert" variant="small" color="dangerText">
        {t('chat.status.failed')} ·
      </Text>
      <TextButton
        label={t('common.retry')}
        color="dangerText"
        isUnderlined
        requiresConnection
        onPress={() => sendMessages([message])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  separator: { paddingVertical: spacing.sm },
});
