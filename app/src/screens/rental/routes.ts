import { type ReviewParams, reviewRoutes } from '../reviews/routes';
import type { RouteTable } from '../routes';

export type RentalParams = ReviewParams & {
  NewEquipment: undefined;
  EditEquipment: { equipmentId: string };
  EquipmentDetail: { equipmentId: string; startDate?: string; endDate?: string; eventId?: string };
  BookingDetail: { bookingId: string };
};

export const rentalRoutes: Partial<RouteTable<RentalParams>> = reviewRoutes;
