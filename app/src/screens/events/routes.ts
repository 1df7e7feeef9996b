import type { RouteTable } from '../routes';

export type EventParams = {
  NewEvent: undefined;
  EditEvent: { eventId: string };
  EventDetail: { eventId: string };
  EventPlan: { eventId: string };
  Agenda: undefined;
};

export const eventRoutes: Partial<RouteTable<EventParams>> = {};
