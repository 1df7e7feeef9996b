import type { RouteTable } from '../routes';
import { AgendaScreen } from './agenda/AgendaScreen';
import { NewApplicationScreen } from './applications/NewApplicationScreen';
import { EventDetailScreen } from './detail/EventDetailScreen';
import { EditEventScreen, NewEventScreen } from './editor/EventEditorScreens';
import { OrganizerScreen } from './plan/OrganizerScreen';

export type EventParams = {
  NewEvent: undefined;
  EditEvent: { eventId: string };
  EventDetail: { eventId: string };
  EventPlan: { eventId: string; segment: 'plan' | 'applications' };
  NewApplication: { eventId: string };
  Agenda: undefined;
};

export const eventRoutes: RouteTable<EventParams> = {
  NewEvent: { component: NewEventScreen, isModal: true },
  EditEvent: { component: EditEventScreen, isModal: true },
  EventDetail: { component: EventDetailScreen, path: 'events/:eventId' },
  EventPlan: { component: OrganizerScreen, path: 'events/:eventId/:segment(plan|applications)' },
  NewApplication: { component: NewApplicationScreen, isModal: true },
  Agenda: { component: AgendaScreen, path: 'agenda' },
};
