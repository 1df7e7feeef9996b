import type { RouteTable } from '../routes';

export type ServiceParams = {
  NewService: undefined;
  EditService: { serviceId: string };
  ServiceDetail: { serviceId: string };
};

export const serviceRoutes: Partial<RouteTable<ServiceParams>> = {};
