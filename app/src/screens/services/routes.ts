import type { RouteTable } from '../routes';
import { ServiceDetailScreen } from './ServiceDetailScreen';
import { EditServiceScreen, NewServiceScreen } from './ServiceEditorScreens';

export type ServiceParams = {
  NewService: undefined;
  EditService: { serviceId: string };
  ServiceDetail: { serviceId: string };
};

export const serviceRoutes: RouteTable<ServiceParams> = {
  NewService: { component: NewServiceScreen, isModal: true },
  EditService: { component: EditServiceScreen, isModal: true },
  ServiceDetail: { component: ServiceDetailScreen, path: 'services/:serviceId' },
};
