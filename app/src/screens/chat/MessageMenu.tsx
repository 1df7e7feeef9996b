import { setStringAsync } from 'expo-clipboard';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';

import type { MessageResponse } from '../../api/generated';
import { showToast } from '../../components/feedback/toast';
import { useReportMenuItem } from '../../components/safety/useSafetyMenuItems';
import { type MenuItem, MenuSheet } from '../../components/sheets/MenuSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppDispatch } from '../../store/hooks';
import { hideMessage } from '../../store/messageSync';
import { type UnsentMessage, unsentMessageDeleted } from '../../store/unsentMessages';
import { type ChatMessage, isUnsent } from './chatMessages';
import { splitTextAtLinks } from './textSegments';
import { useOpenWebLink } from './useOpenWebLink';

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
  const linkItems = useLinkMenuItems(message.text);
  return <MenuSheet items={[...linkItems, copyItem, !isOwn && reportItem]} />;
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

/** A bubble is one accessibility element, so screen readers reach its links only through the menu. */
function useLinkMenuItems(text: string): MenuItem[] {
  const openWebLink = useOpenWebLink();
  const urls = new Set(splitTextAtLinks(text).flatMap(({ url }) => url ?? []));
  return [...urls].map((url) => ({
    label: url,
    icon: ArrowUpRight,
    onPress: () => openWebLink(url),
  }));
}

function useCopyMenuItem(text: string): MenuItem | false {
  const { t } = useTranslation();

  async function copyText() {
    await setStringAsync(text);
    showToast('success', t('chat.message.copied'));
  }

  return text !== '' && { label: t('chat.message.copy'), icon: Copy, onPress: copyText };
}
