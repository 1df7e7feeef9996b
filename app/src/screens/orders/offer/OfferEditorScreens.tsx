import type { OfferCreateRequest } from '../../../api/generated';
import {
  useCreateOfferMutation,
  useGetOfferQuery,
  useUpdateOfferMutation,
} from '../../../api/offers';
import { useGetOrderQuery } from '../../../api/orders';
import { QueryState } from '../../../components/feedback/QueryState';
import { showToast } from '../../../components/feedback/toast';
import { FormSkeleton } from '../../../components/forms/FormContent';
import { Screen } from '../../../components/layout/Screen';
import { ListingLinkCard } from '../../../components/listings/ListingLinkCard';
import { useBudgetText } from '../../../components/listings/useBudgetText';
import { useTranslation } from '../../../i18n/useTranslation';
import { useListItemFallback } from '../../../store/useListItemFallback';
import type { RootScreenProps } from '../../routes';
import { hasPastDate } from '../order/neededDate';
import { OfferForm } from './OfferForm';

export function NewOfferScreen({ route, navigation }: RootScreenProps<'NewOffer'>) {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const getBudgetText = useBudgetText();
  const orderQuery = useListItemFallback(useGetOrderQuery({ orderId }), orderId);
  const [createOffer] = useCreateOfferMutation();

  async function sendOffer(offerCreateRequest: OfferCreateRequest, idempotencyKey: string) {
    await createOffer({ orderId, offerCreateRequest, 'Idempotency-Key': idempotencyKey }).unwrap();
    showToast('success', t('offers.sent'));
    navigation.goBack();
  }

  return (
    <Screen title={t('offers.own')} isModal>
      <QueryState query={orderQuery} skeleton={<FormSkeleton />}>
        {(order) => (
          <OfferForm
            draftKey={`newOffer:${orderId}`}
            initialValues={{ proposedDate: hasPastDate(order) ? null : order.neededDate }}
            priceHint={
              order.budgetMin || order.budgetMax
                ? `${t('orders.budget')}: ${getBudgetText(order)}`
                : undefined
            }
            submitLabel={t('offers.send')}
            onSubmit={sendOffer}
          >
            <ListingLinkCard
              listing={{ ...order, coverUrl: order.photos[0] ?? null, isDeleted: false }}
            />
          </OfferForm>
        )}
      </QueryState>
    </Screen>
  );
}

export function EditOfferScreen({ route, navigation }: RootScreenProps<'EditOffer'>) {
  const { offerId } = route.params;
  const { t } = useTranslation();
  const offerQuery = useGetOfferQuery({ offerId });
  const [updateOffer] = useUpdateOfferMutation();

  async function saveOffer(offerUpdateRequest: OfferCreateRequest) {
    await updateOffer({ offerId, offerUpdateRequest }).unwrap();
    showToast('success', t('common.saved'));
    navigation.goBack();
  }

  return (
    <Screen title={t('offers.own')} isModal>
      <QueryState query={offerQuery} skeleton={<FormSkeleton />}>
        {(offer) => (
          <OfferForm
            draftKey={`editOffer:${offerId}`}
            initialValues={offer}
            submitLabel={t('common.save')}
            onSubmit={saveOffer}
          >
            <ListingLinkCard listing={offer.order} />
          </OfferForm>
        )}
      </QueryState>
    </Screen>
  );
}
