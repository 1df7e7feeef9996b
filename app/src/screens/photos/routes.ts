import type { RouteTable } from '../routes';

export type PhotoParams = {
  PhotoViewer: { urls: string[]; initialIndex: number; isPrivate?: boolean };
};

export const photoRoutes: Partial<RouteTable<PhotoParams>> = {};
