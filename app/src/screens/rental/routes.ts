import type { DateRange } from '../../components/calendar/dateRange';
import type { RouteTable } from '../routes';
import { BookingDetailScreen } from './booking/BookingDetailScreen';
import { NewBookingScreen } from './booking/NewBookingScreen';
import { NewDowntimeScreen } from './downtime/NewDowntimeScreen';
import { EquipmentDetailScreen } from './equipment/EquipmentDetailScreen';
import { EditEquipmentScreen, NewEquipmentScreen } from './equipment/EquipmentEditorScreens';

/** The dates are selected in the calendar at first. A booking joins the plan of `eventId`. */
type ReservationParams = Partial<DateRange> & { equipmentId: string; eventId?: string };

export type RentalParams = {
  NewEquipment: undefined;
  EditEquipment: { equipmentId: string };
  EquipmentDetail: ReservationParams;
  NewBooking: ReservationParams;
  NewDowntime: Omit<ReservationParams, 'eventId'>;
  BookingDetail: { bookingId: string };
};

export const rentalRoutes: RouteTable<RentalParams> = {
  NewEquipment: { component: NewEquipmentScreen, isModal: true },
  EditEquipment: { component: EditEquipmentScreen, isModal: true },
  EquipmentDetail: { component: EquipmentDetailScreen, path: 'equipment/:equipmentId' },
  NewBooking: { component: NewBookingScreen, isModal: true },
  NewDowntime: { component: NewDowntimeScreen, isModal: true },
  BookingDetail: { component: BookingDetailScreen, path: 'bookings/:bookingId' },
};
