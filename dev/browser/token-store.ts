import type { TokenStore } from '@/services/session/token-store';
import { readDevSetting, writeDevSetting } from './dev-settings';

export const browserTokenStore: TokenStore = {
  readToken: async () => readDevSetting('token'),
  writeToken: async (token) => writeDevSetting('token', token),
  deleteToken: async () => writeDevSetting('token', null),
};
