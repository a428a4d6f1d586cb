import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { TokenStore } from './token-store';

const KEY = 'session-token';
// Listen moves the position while the phone is locked, and pushing it needs the token.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readToken: () => getItemAsync(KEY, OPTIONS),
  writeToken: (token) => setItemAsync(KEY, token, OPTIONS),
  deleteToken: () => deleteItemAsync(KEY, OPTIONS),
};
