import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { useGetPushPermissionQuery, useRequestPushPermissionMutation } from '../../api/push';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/AppServices';
import { Banner } from '../feedback/Banner';

/** Offers the way to allow push. It renders nothing once the permission is granted. */
export function PushPermissionBanner() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { data: permission } = useGetPushPermissionQuery();
  const [requestPermission] = useRequestPushPermissionMutation();

  switch (permission) {
    case 'denied':
      return (
        <Banner
          icon={BellOff}
          message={t('notifications.permission.denied')}
          action={{
            label: t('notifications.permission.openSettings'),
            onPress: openSystemSettings,
          }}
        />
      );
    case 'undetermined':
      return (
        <Banner
          icon={BellRing}
          message={t('notifications.permission.undetermined')}
          action={{ label: t('notifications.permission.allow'), onPress: requestPermission }}
        />
      );
    default:
      return null;
  }
}
