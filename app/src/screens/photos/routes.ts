import type { RouteTable } from '../routes';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export type PhotoParams = {
  PhotoViewer: { urls: string[]; initialIndex: number; isPrivate?: boolean };
};

export const photoRoutes: RouteTable<PhotoParams> = {
  PhotoViewer: { component: PhotoViewerScreen, isModal: true },
};
