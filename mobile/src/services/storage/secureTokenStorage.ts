import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './tokenStorage';

const TOKEN_KEY = 'sessionToken';

export const secureTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
