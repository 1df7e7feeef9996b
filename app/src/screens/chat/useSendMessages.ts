import { AccessibilityInfo } from 'react-native';

import { showToast } from '../../components/feedback/toast';
import { useErrorToast } from '../../components/feedback/useErrorToast';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppDispatch } from '../../store/hooks';
import { deliverMessages } from '../../store/messageDelivery';
import type { OutgoingMessage } from '../../store/unsentMessages';

/** Returns a function that sends or resends messages, and shows the reason of a refusal. */
export function useSendMessages() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();

  return async function sendMessages(messages: OutgoingMessage[]): Promise<void> {
    const error = await dispatch(deliverMessages(messages));
    if (error?.code === 'offline') {
      // The message's own "Not sent" mark shows a network failure, so it needs no toast.
      AccessibilityInfo.announceForAccessibility(t('chat.status.failed'));
    } else if (error?.code === 'photo_unreadable') {
      showToast('error', t('chat.message.photoUnreadable'));
    } else if (error) {
      showErrorToast(error);
    }
  };
}
