import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';

import type { OrderResponse } from '../../../api/generated';
import {
  useCreateOrderMutation,
  useGetOrderQuery,
  usePublishOrderMutation,
  useUpdateOrderMutation,
} from '../../../api/orders';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { QueryState } from '../../../components/feedback/QueryState';
import { showToast } from '../../../components/feedback/toast';
import { FormContent, FormSkeleton } from '../../../components/forms/FormContent';
import { Screen } from '../../../components/layout/Screen';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RootScreenProps } from '../../routes';
import { OrderFields, useOrderForm } from './OrderFields';
import { getSavedMessageKey } from './savedMessage';

export function NewOrderScreen({ route, navigation }: RootScreenProps<'NewOrder'>) {
  const { targetPerformerId, targetPerformerName, eventId, sourceOrderId, ...initialValues } =
    route.params ?? {};
  const { t } = useTranslation();
  const [createOrder] = useCreateOrderMutation();
  const { form, buildRequest } = useOrderForm(
    `newOrder:${targetPerformerId ?? eventId ?? sourceOrderId ?? ''}`,
    initialValues,
  );

  function createSubmitHandler(status: 'draft' | 'open') {
    return form.createSubmitHandler(async (values, idempotencyKey) => {
      const order = await createOrder({
        'Idempotency-Key': idempotencyKey,
        orderCreateRequest: { ...buildRequest(values), status, targetPerformerId, eventId },
      }).unwrap();
      showToast('success', t(getSavedMessageKey(order)));
      navigation.replace('OrderDetail', { orderId: order.id });
    });
  }

  return (
    <Screen title={t('orders.editor.newTitle')} isModal>
      <FormContent
        form={form}
        actions={
          <DraftActions
            isPrivate={targetPerformerId !== undefined}
            onSaveDraft={createSubmitHandler('draft')}
            onPublish={createSubmitHandler('open')}
          />
        }
      >
        {targetPerformerName !== undefined && (
          <Banner
            icon={Lock}
            message={t('orders.privateForTarget', { name: targetPerformerName })}
          />
        )}
        <OrderFields control={form.control} />
      </FormContent>
    </Screen>
  );
}

export function EditOrderScreen({ route }: RootScreenProps<'EditOrder'>) {
  const { t } = useTranslation();
  const orderQuery = useGetOrderQuery({ orderId: route.params.orderId });

  return (
    <Screen title={t('orders.editor.editTitle')} isModal>
      <QueryState query={orderQuery} skeleton={<FormSkeleton />}>
        {(order) => <EditOrderForm order={order} />}
      </QueryState>
    </Screen>
  );
}

function EditOrderForm({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateOrder] = useUpdateOrderMutation();
  const [publishOrder] = usePublishOrderMutation();
  const { form, buildRequest } = useOrderForm(`editOrder:${order.id}`, order);

  function createSubmitHandler({ publishes }: { publishes: boolean }) {
    return form.createSubmitHandler(async (values) => {
      await updateOrder({ orderId: order.id, orderUpdateRequest: buildRequest(values) }).unwrap();
      const publishedOrder = publishes ? await publishOrder({ orderId: order.id }).unwrap() : null;
      showToast('success', t(publishedOrder ? getSavedMessageKey(publishedOrder) : 'common.saved'));
      navigation.goBack();
    });
  }

  const saveChanges = createSubmitHandler({ publishes: false });
  const actions =
    order.status === 'draft' ? (
      <DraftActions
        isPrivate={order.targetPerformerId !== null}
        onSaveDraft={saveChanges}
        onPublish={createSubmitHandler({ publishes: true })}
      />
    ) : (
      <Button label={t('common.save')} requiresConnection onPress={saveChanges} />
    );

  return (
    <FormContent form={form} actions={actions}>
      <OrderFields control={form.control} />
    </FormContent>
  );
}

interface DraftActionsProps {
  isPrivate: boolean;
  onSaveDraft: () => Promise<void>;
  onPublish: () => Promise<void>;
}

function DraftActions({ isPrivate, onSaveDraft, onPublish }: DraftActionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={t('orders.saveDraft')}
        variant="secondary"
        requiresConnection
        onPress={onSaveDraft}
      />
      <Button
        label={t(isPrivate ? 'orders.sendRequest' : 'common.publish')}
        requiresConnection
        onPress={onPublish}
      />
    </>
  );
}
