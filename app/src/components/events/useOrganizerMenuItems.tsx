import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import {
  useCancelEventMutation,
  useDeleteEventMutation,
  useLazyGetEventPlanQuery,
} from '../../api/events';
import type { EventResponse } from '../../api/generated';
import { useTranslation } from '../../i18n/useTranslation';
import { showToast } from '../feedback/toast';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import type { MenuItems } from '../sheets/MenuSheet';
import { ReasonSheet } from '../sheets/ReasonSheet';
import { useOpenSheet } from '../sheets/SheetProvider';
import { AffectedItems, hasAffectedItems } from './AffectedItems';
import { getEventState } from './eventSchedule';

/** Cancelling and deleting first show the projects and bookings that they affect. */
export function useOrganizerMenuItems(event: EventResponse): MenuItems {
  const eventId = event.id;
  const isScheduled = getEventState(event) === 'scheduled';
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const [fetchPlan] = useLazyGetEventPlanQuery();
  const [cancelEvent] = useCancelEventMutation();
  const [deleteEvent] = useDeleteEventMutation();

  function requestCancelReason() {
    openSheet(
      <ReasonSheet
        draftKey={`cancelEvent:${eventId}`}
        icon={CalendarX}
        title={t('events.cancel.title')}
        message={t('events.cancel.message')}
        confirmLabel={t('events.cancel.action')}
        onConfirm={(reason) => cancelEvent({ eventId, cancelRequest: { reason } }).unwrap()}
      />,
    );
  }

  async function confirmCancellation() {
    const plan = await fetchPlan({ eventId }).unwrap();
    if (!hasAffectedItems(plan)) return requestCancelReason();
    openSheet(
      <ConfirmSheet
        icon={CalendarX}
        isDestructive
        title={t('events.cancel.title')}
        message={t('events.cancel.reviewMessage')}
        confirmLabel={t('common.continue')}
        dismissLabel={t('common.back')}
        onConfirm={requestCancelReason}
      >
        <AffectedItems plan={plan} />
      </ConfirmSheet>,
    );
  }

  async function confirmDeletion() {
    const plan = await fetchPlan({ eventId }).unwrap();
    openSheet(
      <ConfirmSheet
        icon={Trash}
        isDestructive
        title={t('events.delete.title')}
        message={t('events.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={async () => {
          await deleteEvent({ eventId }).unwrap();
          showToast('success', t('events.delete.done'));
          // The stack can hold both the event's detail and its plan.
          navigation.navigate('Home');
        }}
      >
        {isScheduled && <AffectedItems plan={plan} />}
      </ConfirmSheet>,
    );
  }

  return [
    isScheduled && {
      label: t('common.edit'),
      icon: Pencil,
      requiresConnection: true,
      onPress: () => navigation.navigate('EditEvent', { eventId }),
    },
    isScheduled && {
      label: t('events.cancel.action'),
      icon: CalendarX,
      requiresConnection: true,
      onPress: confirmCancellation,
    },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      requiresConnection: true,
      onPress: confirmDeletion,
    },
  ];
}
