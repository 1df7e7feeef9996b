import type { AxiosInstance } from 'axios';
import { createContext, use } from 'react';
import type { Socket } from 'socket.io-client';

import type { ConnectivityMonitor } from './connectivityMonitor';
import type { DateTimePickerService } from './dateTimePicker';
import type { FileSharer } from './fileSharer';
import type { PhotoService } from './photoService';
import type { PushService } from './pushService';
import type { TokenStorage } from './tokenStorage';

/** Everything outside the app's own code that an entry point passes to `<App>`. */
export interface AppServices {
  apiUrl: string;
  httpClient: AxiosInstance;
  /** Disconnected until a session connects it with its token. */
  socket: Socket;
  tokenStorage: TokenStorage;
  /** Holds the token of a signed-out session until the server has revoked it. */
  revocationStorage: TokenStorage;
  connectivityMonitor: ConnectivityMonitor;
  pushService: PushService;
  photoService: PhotoService;
  dateTimePicker: DateTimePickerService;
  fileSharer: FileSharer;
  openSystemSettings: () => Promise<void>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
