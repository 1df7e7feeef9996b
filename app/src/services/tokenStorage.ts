import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

const TOKEN_KEY = 'sessionToken';

export const deviceTokenStorage: TokenStorage = {
  // A keystore that cannot decrypt rejects; the user then signs in again.
  loadToken: () => SecureStore.getItemAsync(TOKEN_KEY).catch(() => null),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
