import {
  useCreateEquipmentMutation,
  useGetEquipmentQuery,
  useUpdateEquipmentMutation,
} from '../../../api/equipment';
import type { EquipmentCreateRequest } from '../../../api/generated';
import { QueryState } from '../../../components/feedback/QueryState';
import { showToast } from '../../../components/feedback/toast';
import { FormSkeleton } from '../../../components/forms/FormContent';
import { Screen } from '../../../components/layout/Screen';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RootScreenProps } from '../../routes';
import { EquipmentForm } from './EquipmentForm';

export function NewEquipmentScreen({ navigation }: RootScreenProps<'NewEquipment'>) {
  const { t } = useTranslation();
  const [createEquipment] = useCreateEquipmentMutation();

  async function publishEquipment(request: EquipmentCreateRequest, idempotencyKey: string) {
    const equipment = await createEquipment({
      'Idempotency-Key': idempotencyKey,
      equipmentCreateRequest: request,
    }).unwrap();
    showToast('success', t('equipment.published'));
    navigation.replace('EquipmentDetail', { equipmentId: equipment.id });
  }

  return (
    <Screen title={t('equipment.editor.newTitle')} isModal>
      <EquipmentForm submitLabel={t('common.publish')} onSubmit={publishEquipment} />
    </Screen>
  );
}

export function EditEquipmentScreen({ route, navigation }: RootScreenProps<'EditEquipment'>) {
  const { equipmentId } = route.params;
  const { t } = useTranslation();
  const equipmentQuery = useGetEquipmentQuery({ equipmentId });
  const [updateEquipment] = useUpdateEquipmentMutation();

  async function saveChanges(request: EquipmentCreateRequest) {
    await updateEquipment({ equipmentId, equipmentUpdateRequest: request }).unwrap();
    showToast('success', t('common.saved'));
    navigation.goBack();
  }

  return (
    <Screen title={t('equipment.editor.editTitle')} isModal>
      <QueryState query={equipmentQuery} skeleton={<FormSkeleton />}>
        {(equipment) => (
          <EquipmentForm
            equipment={equipment}
            submitLabel={t('common.save')}
            onSubmit={saveChanges}
          />
        )}
      </QueryState>
    </Screen>
  );
}
