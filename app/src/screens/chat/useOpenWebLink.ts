import { openURL } from 'expo-linking';

import { showToast } from '../../components/feedback/toast';
import { useTranslation } from '../../i18n/useTranslation';

export function useOpenWebLink() {
  const { t } = useTranslation();

  return function openWebLink(url: string): void {
    openURL(url).catch(() => showToast('error', t('chat.message.linkFailed')));
  };
}
