/** Kept in localStorage apart from the app's data, as a keychain or a store would keep them. */
type DevSetting = 'api-url' | 'token' | 'store-outcome' | 'store-purchase';

const KEY_PREFIX = 'wicklight-dev/';

export function readDevSetting(name: DevSetting): string | null {
  return localStorage.getItem(KEY_PREFIX + name);
}

export function writeDevSetting(name: DevSetting, value: string | null): void {
  if (value === null) localStorage.removeItem(KEY_PREFIX + name);
  else localStorage.setItem(KEY_PREFIX + name, value);
}
