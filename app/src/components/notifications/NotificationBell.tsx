import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import { useGetUnreadNotificationCountQuery } from '../../api/notifications';
import { useTranslation } from '../../i18n/useTranslation';
import { IconButton } from '../controls/IconButton';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useGetUnreadNotificationCountQuery();

  return (
    <IconButton
      icon={Bell}
      label={t('notifications.title')}
      variant="outlined"
      badgeCount={data?.unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
