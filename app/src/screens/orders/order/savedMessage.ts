import type { OrderResponse } from '../../../api/generated';
import type { TranslationKey } from '../../../i18n/useTranslation';

/** Returns the confirmation for `order` as the server returned it on creation or publication. */
export function getSavedMessageKey(order: OrderResponse): TranslationKey {
  if (order.status === 'draft') return 'orders.draftSaved';
  return order.targetPerformerId ? 'orders.requestSent' : 'orders.published';
}
