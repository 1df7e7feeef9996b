import type { WorkCategory } from '../../api/generated';
import type { CalendarDate } from '../../i18n/calendarDates';
import type { RouteTable } from '../routes';
import { OfferDetailScreen } from './offer/OfferDetailScreen';
import { EditOfferScreen, NewOfferScreen } from './offer/OfferEditorScreens';
import { OrderDetailScreen } from './order/OrderDetailScreen';
import { EditOrderScreen, NewOrderScreen } from './order/OrderEditorScreens';
import { ProjectDetailScreen } from './project/ProjectDetailScreen';

/** Pre-fills a new order from a search, a service, an event or a closed order. */
interface NewOrderParams {
  title?: string;
  category?: WorkCategory;
  description?: string;
  budgetMin?: number | null;
  budgetMax?: number | null;
  city?: string;
  neededDate?: CalendarDate | null;
  targetPerformerId?: string;
  targetPerformerName?: string;
  eventId?: string;
  /** The closed order that is posted again. It gives the form a draft of its own. */
  sourceOrderId?: string;
}

export type OrderParams = {
  NewOrder: NewOrderParams | undefined;
  EditOrder: { orderId: string };
  OrderDetail: { orderId: string };
  NewOffer: { orderId: string };
  EditOffer: { offerId: string };
  OfferDetail: { offerId: string };
  ProjectDetail: { projectId: string };
};

export const orderRoutes: RouteTable<OrderParams> = {
  NewOrder: { component: NewOrderScreen, isModal: true },
  EditOrder: { component: EditOrderScreen, isModal: true },
  OrderDetail: { component: OrderDetailScreen, path: 'orders/:orderId' },
  NewOffer: { component: NewOfferScreen, isModal: true },
  EditOffer: { component: EditOfferScreen, isModal: true },
  OfferDetail: { component: OfferDetailScreen, path: 'offers/:offerId' },
  ProjectDetail: { component: ProjectDetailScreen, path: 'projects/:projectId' },
};
