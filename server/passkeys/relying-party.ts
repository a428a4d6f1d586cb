import type { ServerSettings } from '@/server/settings';

export interface RelyingParty {
  id: string;
  origins: string[];
}

/** Android signs with the hash of the app's certificate instead of a web origin. */
function formatAndroidOrigin(fingerprint: string): string {
  const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

export function getRelyingParty(settings: ServerSettings): RelyingParty {
  const { hostname, origin } = new URL(settings.PUBLIC_URL);
  const androidOrigins = settings.ANDROID_CERT_FINGERPRINTS.map(formatAndroidOrigin);
  return { id: hostname, origins: [origin, ...settings.WEB_ORIGINS, ...androidOrigins] };
}
