import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { useOpenConversationMutation } from '../../api/conversations';
import type { ListingSummary } from '../../api/generated';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';

interface MessageButtonProps {
  participantId: string;
  context?: Pick<ListingSummary, 'id' | 'listingType'>;
  variant?: 'icon' | 'secondary' | 'primary';
}

/** Opens the conversation with `participantId` about `context`. */
export function MessageButton({ participantId, context, variant = 'icon' }: MessageButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openConversation] = useOpenConversationMutation();

  async function showConversation() {
    const conversation = await openConversation({
      'Idempotency-Key': randomUUID(),
      conversationCreateRequest: {
        participantId,
        contextId: context?.id,
        contextType: context?.listingType,
      },
    }).unwrap();
    navigation.navigate('Conversation', { conversationId: conversation.id });
  }

  const buttonProps = {
    label: t('common.user.message'),
    requiresConnection: true,
    onPress: showConversation,
  };
  if (variant === 'icon')
    return <IconButton icon={MessageCircle} variant="outlined" {...buttonProps} />;
  return (
    <Button
      icon={variant === 'primary' ? MessageCircle : undefined}
      variant={variant}
      {...buttonProps}
    />
  );
}
