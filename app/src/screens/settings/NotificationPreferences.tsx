import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TagIcon from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';

import type { NotificationPreferencesUpdateRequest } from '../../api/generated';
import {
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} from '../../api/notifications';
import { Switch } from '../../components/controls/Switch';
import { QueryState } from '../../components/feedback/QueryState';
import { RowListSkeleton } from '../../components/feedback/RowListSkeleton';
import { CardList } from '../../components/primitives/Card';
import { ListRow } from '../../components/primitives/ListRow';
import { useTranslation } from '../../i18n/useTranslation';
import { size } from '../../theme/tokens';

const PREFERENCES = [
  { name: 'messages', icon: MessageCircle },
  { name: 'offers', icon: TagIcon },
  { name: 'bookings', icon: CalendarCheck },
  { name: 'events', icon: Ticket },
  { name: 'email', icon: Mail },
] as const;

export function NotificationPreferences() {
  const { t } = useTranslation();
  const preferencesQuery = useGetNotificationPreferencesQuery();
  const [updatePreferences] = useUpdateNotificationPreferencesMutation();

  function savePreference(change: NotificationPreferencesUpdateRequest) {
    return updatePreferences({ notificationPreferencesUpdateRequest: change }).unwrap();
  }

  return (
    <QueryState
      query={preferencesQuery}
      skeleton={<RowListSkeleton rowCount={PREFERENCES.length} leadingSize={size.icon} />}
      isCompact
    >
      {(preferences) => (
        <CardList>
          {PREFERENCES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`settings.preferences.${name}`)}
              subtitle={name === 'email' && t('settings.preferences.emailDescription')}
              action={
                <Switch
                  label={t(`settings.preferences.${name}`)}
                  value={preferences[name]}
                  requiresConnection
                  onChange={(isEnabled) => savePreference({ [name]: isEnabled })}
                />
              }
            />
          ))}
        </CardList>
      )}
    </QueryState>
  );
}
