import CalendarPlus from 'lucide-react-native/icons/calendar-plus';

import {
  useLazyGetBookingCalendarFileQuery,
  useLazyGetEventCalendarFileQuery,
  useLazyGetProjectCalendarFileQuery,
} from '../../api/agenda';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/AppServices';
import type { MenuItem } from '../sheets/MenuSheet';

/** Hands the iCalendar file of the event, project or booking with `id` to the share sheet. */
export function useCalendarMenuItem(
  subjectType: 'event' | 'project' | 'booking',
  id: string,
): MenuItem {
  const { t } = useTranslation();
  const { fileSharer } = useServices();
  const [fetchEventFile] = useLazyGetEventCalendarFileQuery();
  const [fetchProjectFile] = useLazyGetProjectCalendarFileQuery();
  const [fetchBookingFile] = useLazyGetBookingCalendarFileQuery();

  function fetchCalendarFile() {
    switch (subjectType) {
      case 'event':
        return fetchEventFile({ eventId: id });
      case 'project':
        return fetchProjectFile({ projectId: id });
      case 'booking':
        return fetchBookingFile({ bookingId: id });
    }
  }

  async function shareCalendarFile() {
    const file = await fetchCalendarFile().unwrap();
    await fileSharer.shareTextFile({ ...file, mimeType: 'text/calendar' });
  }

  return {
    label: t('agenda.addToCalendar'),
    icon: CalendarPlus,
    requiresConnection: true,
    onPress: shareCalendarFile,
  };
}
