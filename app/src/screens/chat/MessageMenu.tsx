import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';

import { type ChatMessage, isUnsent } from './chatMessages';
import type { MessageResponse } from '../../api/generated';
import { showToast } from '../../components/feedback/toast';
import { useReportMenuItem } from '../../components/safety/useSafetyMenuItems';
import { type MenuItem, MenuSheet } from '../../components/sheets/MenuSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppDispatch } from '../../store/hooks';
import { hideMessage } from '../../store/messageSync';
import { type UnsentMessage, unsentMessageDeleted } from '../../store/unsentMessages';

export function MessageMenu({ message, isOwn }: { message: ChatMessage; isOwn: boolean }) {
  return isUnsent(message) ? (
    <UnsentMessageMenu message={message} />
  ) : (
    <StoredMessageMenu message={message} isOwn={isOwn} />
  );
}

function StoredMessageMenu({ message, isOwn }: { message: MessageResponse; isOwn: boolean }) {
  const dispatch = useAppDispatch();
  const copyItem = useCopyMenuItem(message.text);
  const reportItem = useReportMenuItem('message', message.id, () => dispatch(hideMessage(message)));
  return <MenuSheet items={[copyItem, !isOwn && reportItem]} />;
}

function UnsentMessageMenu({ message }: { message: UnsentMessage }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const copyItem = useCopyMenuItem(message.text);
  const deleteItem: MenuItem = {
    label: t('common.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => dispatch(unsentMessageDeleted(message.clientMessageId)),
  };
  return <MenuSheet items={[copyItem, message.status === 'failed' && deleteItem]} />;
}

function useCopyMenuItem(text: string): MenuItem | false {
  const { t } = useTranslation();

  async function copyText() {
    await setStringAsync(text);
    showToast('success', t('chat.message.copied'));
  }

  return text !== '' && { label: t('chat.message.copy'), icon: Copy, onPress: copyText };
}
