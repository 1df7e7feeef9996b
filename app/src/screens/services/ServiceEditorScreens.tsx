import {
  type ServiceCreateRequest,
  type ServiceUpdateRequest,
  useCreateServiceMutation,
  useGetServiceQuery,
  useUpdateServiceMutation,
} from '../../api/generated';
import { QueryState } from '../../components/feedback/QueryState';
import { showToast } from '../../components/feedback/toast';
import { FormSkeleton } from '../../components/forms/FormContent';
import { Screen } from '../../components/layout/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import type { RootScreenProps } from '../routes';
import { ServiceForm } from './ServiceForm';

export function NewServiceScreen({ navigation }: RootScreenProps<'NewService'>) {
  const { t } = useTranslation();
  const [createService] = useCreateServiceMutation();

  async function publishService(
    serviceCreateRequest: ServiceCreateRequest,
    idempotencyKey: string,
  ) {
    const service = await createService({
      'Idempotency-Key': idempotencyKey,
      serviceCreateRequest,
    }).unwrap();
    showToast('success', t('services.published'));
    navigation.replace('ServiceDetail', { serviceId: service.id });
  }

  return (
    <Screen title={t('services.editor.newTitle')} isModal>
      <ServiceForm onSubmit={publishService} />
    </Screen>
  );
}

export function EditServiceScreen({ route, navigation }: RootScreenProps<'EditService'>) {
  const { serviceId } = route.params;
  const { t } = useTranslation();
  const serviceQuery = useGetServiceQuery({ serviceId });
  const [updateService] = useUpdateServiceMutation();

  async function saveService(serviceUpdateRequest: ServiceUpdateRequest) {
    await updateService({ serviceId, serviceUpdateRequest }).unwrap();
    showToast('success', t('common.saved'));
    navigation.goBack();
  }

  return (
    <Screen title={t('services.editor.editTitle')} isModal>
      <QueryState query={serviceQuery} skeleton={<FormSkeleton />}>
        {(service) => <ServiceForm service={service} onSubmit={saveService} />}
      </QueryState>
    </Screen>
  );
}
