import ShareIcon from 'lucide-react-native/icons/share';
import { Share } from 'react-native';

import { LINK_PREFIX } from '../../api/links';
import { useTranslation } from '../../i18n/useTranslation';
import type { MenuItem } from '../sheets/MenuSheet';

/** Hands the deep link with `path` to the phone's share sheet. */
export function useShareMenuItem(title: string, path: string): MenuItem {
  const { t } = useTranslation();
  return {
    label: t('common.share'),
    icon: ShareIcon,
    onPress: () => Share.share({ message: `${title}\n${LINK_PREFIX}${path}` }),
  };
}
