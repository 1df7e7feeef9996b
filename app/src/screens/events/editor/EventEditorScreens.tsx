import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import {
  useCreateEventMutation,
  useGetEventQuery,
  useLazyGetEventPlanQuery,
  useUpdateEventMutation,
} from '../../../api/events';
import type { EventResponse } from '../../../api/generated';
import { Button } from '../../../components/controls/Button';
import { AffectedItems, hasAffectedItems } from '../../../components/events/AffectedItems';
import { QueryState } from '../../../components/feedback/QueryState';
import { showToast } from '../../../components/feedback/toast';
import { FormContent, FormSkeleton } from '../../../components/forms/FormContent';
import { Screen } from '../../../components/layout/Screen';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RootScreenProps } from '../../routes';
import { EventFields } from './EventFields';
import { buildEventRequest, type EventValues, useEventForm } from './useEventForm';

// A change to any of these fields moves the event, and the server notifies everyone affected.
const TIME_AND_LOCATION_FIELDS = ['startsAt', 'endsAt', 'city', 'venue'] as const;

export function NewEventScreen({ navigation }: RootScreenProps<'NewEvent'>) {
  const { t } = useTranslation();
  const [createEvent] = useCreateEventMutation();
  const form = useEventForm('newEvent');

  const publishEvent = form.createSubmitHandler(async (values, idempotencyKey) => {
    const event = await createEvent({
      'Idempotency-Key': idempotencyKey,
      eventCreateRequest: buildEventRequest(values),
    }).unwrap();
    showToast('success', t('events.published'));
    navigation.replace('EventDetail', { eventId: event.id });
  });

  return (
    <Screen title={t('events.editor.newTitle')} isModal>
      <FormContent
        form={form}
        actions={<Button label={t('common.publish')} requiresConnection onPress={publishEvent} />}
      >
        <EventFields control={form.control} />
      </FormContent>
    </Screen>
  );
}

export function EditEventScreen({ route }: RootScreenProps<'EditEvent'>) {
  const { t } = useTranslation();
  const eventQuery = useGetEventQuery({ eventId: route.params.eventId });

  return (
    <Screen title={t('events.editor.editTitle')} isModal>
      <QueryState query={eventQuery} skeleton={<FormSkeleton />}>
        {(event) => <EditEventForm event={event} />}
      </QueryState>
    </Screen>
  );
}

function EditEventForm({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const [fetchPlan] = useLazyGetEventPlanQuery();
  const [updateEvent] = useUpdateEventMutation();
  const form = useEventForm(`editEvent:${event.id}`, event);

  const saveChanges = form.createSubmitHandler(async (values) => {
    await updateEvent({
      eventId: event.id,
      eventUpdateRequest: buildEventRequest(values),
    }).unwrap();
    showToast('success', t('common.saved'));
    navigation.goBack();
  });

  async function reviewChanges(values: EventValues) {
    const request = buildEventRequest(values);
    const isMoved = TIME_AND_LOCATION_FIELDS.some((name) => request[name] !== event[name]);
    if (!isMoved) return saveChanges();

    const plan = await fetchPlan({ eventId: event.id }).unwrap();
    if (!hasAffectedItems(plan)) return saveChanges();

    openSheet(
      <ConfirmSheet
        icon={CalendarClock}
        title={t('events.move.title')}
        message={t('events.move.message')}
        confirmLabel={t('events.move.action')}
        dismissLabel={t('common.back')}
        onConfirm={saveChanges}
      >
        <AffectedItems plan={plan} />
      </ConfirmSheet>,
    );
  }

  return (
    <FormContent
      form={form}
      actions={
        <Button
          label={t('common.save')}
          requiresConnection
          onPress={form.handleSubmit(reviewChanges)}
        />
      }
    >
      <EventFields control={form.control} savedEvent={event} />
    </FormContent>
  );
}
