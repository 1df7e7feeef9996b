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
    // The message's own "Not sent" mark reports a network failure.
    if (!error || error.code === 'offline') return;
    if (error.code === 'photo_unreadable') showToast('error', t('chat.message.photoUnreadable'));
    else showErrorToast(error);
  };
}
