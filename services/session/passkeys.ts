import { create, get } from 'react-native-passkeys';
import type { ApiClient } from '@/services/api/api-client';
import {
  finishPasskeyRegistration,
  finishPasskeySignIn,
  type SignInResult,
  startPasskeyRegistration,
  startPasskeySignIn,
} from '@/services/api/generated';
import { RequestError } from '@/services/api/request-error';

export { isSupported as arePasskeysSupported } from 'react-native-passkeys';

/** Resolves a cancelled prompt to null, as iOS, Android and browsers each report it. */
function handlePromptError(error: unknown): null {
  const description =
    error instanceof Error ? `${error.name} ${error.message} ${'code' in error && error.code}` : '';
  if (/User_?Cancelled|NotAllowedError/i.test(description)) return null;
  throw new RequestError('passkey_rejected');
}

/** Resolves to false if the reader cancelled. */
export async function addPasskey(client: ApiClient): Promise<boolean> {
  const { data: options } = await startPasskeyRegistration({ client });
  const credential = await create(options).catch(handlePromptError);
  if (!credential) return false;
  await finishPasskeyRegistration({ client, body: credential });
  return true;
}

/** Resolves to null if the reader cancelled. */
export async function authenticateWithPasskey(client: ApiClient): Promise<SignInResult | null> {
  const { data: options } = await startPasskeySignIn({ client });
  const credential = await get(options).catch(handlePromptError);
  return credential && (await finishPasskeySignIn({ client, body: credential })).data;
}
