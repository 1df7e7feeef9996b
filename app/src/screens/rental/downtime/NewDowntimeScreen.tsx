import { useCreateDowntimeMutation, useGetEquipmentQuery } from '../../../api/equipment';
import { API_LIMITS } from '../../../api/generatedLimits';
import { Button } from '../../../components/controls/Button';
import { QueryState } from '../../../components/feedback/QueryState';
import { showToast } from '../../../components/feedback/toast';
import { FormContent, FormSkeleton } from '../../../components/forms/FormContent';
import { TextField } from '../../../components/forms/TextField';
import { useDraftForm } from '../../../components/forms/useDraftForm';
import { Screen } from '../../../components/layout/Screen';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RootScreenProps } from '../../routes';
import { getBookableRange } from '../availability/availability';
import {
  buildReservationRequest,
  ReservationFields,
  type ReservationValues,
} from '../availability/ReservationFields';

export function NewDowntimeScreen({ route, navigation }: RootScreenProps<'NewDowntime'>) {
  const { equipmentId, startDate = '', endDate = '' } = route.params;
  const { t } = useTranslation();
  const equipmentQuery = useGetEquipmentQuery({ equipmentId });
  const [createDowntime] = useCreateDowntimeMutation();
  const form = useDraftForm<ReservationValues & { note: string }>({
    draftKey: `downtime:${equipmentId}:${startDate}:${endDate}`,
    defaultValues: { range: getBookableRange(route.params), quantity: '1', note: '' },
  });

  const submitDowntime = form.createSubmitHandler(async (values, idempotencyKey) => {
    await createDowntime({
      equipmentId,
      'Idempotency-Key': idempotencyKey,
      downtimeCreateRequest: { ...buildReservationRequest(values), note: values.note },
    }).unwrap();
    showToast('success', t('equipment.downtime.added'));
    navigation.goBack();
  });

  return (
    <Screen title={t('equipment.downtime.add')} isModal>
      <QueryState query={equipmentQuery} skeleton={<FormSkeleton />}>
        {(equipment) => (
          <FormContent
            form={form}
            actions={
              <Button label={t('common.save')} requiresConnection onPress={submitDowntime} />
            }
          >
            <ReservationFields control={form.control} equipment={equipment} />
            <TextField
              control={form.control}
              name="note"
              label={t('equipment.downtime.note')}
              placeholder={t('equipment.downtime.notePlaceholder')}
              limits={API_LIMITS.DowntimeCreateRequest.note}
              returnKeyType="done"
              submitBehavior="blurAndSubmit"
            />
          </FormContent>
        )}
      </QueryState>
    </Screen>
  );
}
