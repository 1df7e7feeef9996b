import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export function createTokenStorage(key: string): TokenStorage {
  return {
    // A keystore that cannot decrypt rejects; the user then signs in again.
    loadToken: () => SecureStore.getItemAsync(key).catch(() => null),
    saveToken: (token) => SecureStore.setItemAsync(key, token),
    deleteToken: () => SecureStore.deleteItemAsync(key),
  };
}
