import { useNavigation } from '@react-navigation/native';
import { type Control, useController } from 'react-hook-form';

import { useCreateApplicationMutation } from '../../../api/applications';
import { useGetEventQuery } from '../../../api/events';
import type { EventResponse } from '../../../api/generated';
import { API_LIMITS } from '../../../api/generatedLimits';
import { ConflictBanner } from '../../../components/agenda/ConflictBanner';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { getLocalEventDates } from '../../../components/events/eventSchedule';
import { QueryState } from '../../../components/feedback/QueryState';
import { showToast } from '../../../components/feedback/toast';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FormContent, FormSkeleton } from '../../../components/forms/FormContent';
import { TextField } from '../../../components/forms/TextField';
import { useDraftForm } from '../../../components/forms/useDraftForm';
import { Screen } from '../../../components/layout/Screen';
import { ListingLinkCard } from '../../../components/listings/ListingLinkCard';
import { Row } from '../../../components/primitives/Flex';
import { useTranslation } from '../../../i18n/useTranslation';
import { useListItemFallback } from '../../../store/useListItemFallback';
import type { RootScreenProps } from '../../routes';

interface ApplicationValues {
  role: string | null;
  note: string;
}

export function NewApplicationScreen({ route }: RootScreenProps<'NewApplication'>) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const eventQuery = useListItemFallback(useGetEventQuery({ eventId }), eventId);

  return (
    <Screen title={t('applications.own')} isModal>
      <QueryState query={eventQuery} skeleton={<FormSkeleton />}>
        {(event) => <ApplicationForm event={event} />}
      </QueryState>
    </Screen>
  );
}

function ApplicationForm({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createApplication] = useCreateApplicationMutation();
  const form = useDraftForm<ApplicationValues>({
    draftKey: `newApplication:${event.id}`,
    defaultValues: { role: null, note: '' },
  });

  const sendApplication = form.createSubmitHandler(async (values, idempotencyKey) => {
    // A restored draft can name a role that the organizer has removed since.
    const role = event.rolesWanted.find((listedRole) => listedRole === values.role) ?? null;
    await createApplication({
      eventId: event.id,
      'Idempotency-Key': idempotencyKey,
      applicationCreateRequest: { note: values.note, role },
    }).unwrap();
    showToast('success', t('applications.sent'));
    navigation.goBack();
  });

  return (
    <FormContent
      form={form}
      actions={
        <Button label={t('applications.send')} requiresConnection onPress={sendApplication} />
      }
    >
      <ListingLinkCard listing={{ ...event, category: null, isDeleted: false }} />
      <ConflictBanner {...getLocalEventDates(event)} />
      {event.rolesWanted.length > 0 && (
        <RoleField control={form.control} roles={event.rolesWanted} />
      )}
      <TextField
        control={form.control}
        name="note"
        label={t('applications.editor.note')}
        placeholder={t('applications.editor.notePlaceholder')}
        limits={API_LIMITS.ApplicationCreateRequest.note}
        multiline
      />
    </FormContent>
  );
}

function RoleField({ control, roles }: { control: Control<ApplicationValues>; roles: string[] }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'role' });

  return (
    <FieldFrame
      label={t('applications.editor.role')}
      hint={t('common.form.optional')}
      error={error?.message}
      focusRef={ref}
    >
      <Row wrap gap="sm">
        {roles.map((role) => (
          <Chip
            key={role}
            label={role}
            isSelected={role === value}
            onPress={() => onChange(role === value ? null : role)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
