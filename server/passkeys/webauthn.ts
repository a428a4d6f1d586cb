import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import type { z } from 'zod';
import { ACCOUNT_COLUMNS, type Account } from '@/server/account/account';
import { DatabaseUnavailableError } from '@/server/database/database';
import { NOW } from '@/server/database/time';
import { ApiError } from '@/server/http/api-error';
import type { ServerContext } from '@/server/http/server-context';
import { redeemChallenge, saveChallenge } from './challenges';
import { getRelyingParty } from './relying-party';
import {
  type assertionSchema,
  registrationOptionsSchema,
  type registrationSchema,
} from './schemas';

type Registration = z.infer<typeof registrationSchema>;

function rejectPasskey(cause?: unknown): never {
  if (cause instanceof DatabaseUnavailableError) throw cause;
  throw new ApiError('passkey_rejected', 'The passkey response failed verification.', { cause });
}

export async function startRegistration({ database, settings }: ServerContext, account: Account) {
  const options = await generateRegistrationOptions({
    rpName: 'Wicklight',
    rpID: getRelyingParty(settings).id,
    userID: new TextEncoder().encode(account.id),
    userName: account.email,
    userDisplayName: account.displayName ?? account.email,
    excludeCredentials: await database
      .selectFrom('passkey')
      .select('credential_id as id')
      .where('account_id', '=', account.id)
      .execute(),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await saveChallenge(database, options.challenge, account.id);
  return registrationOptionsSchema.parse(options);
}

async function verifyRegistration(
  { database, settings }: ServerContext,
  accountId: string,
  registration: Registration
) {
  const attestation = isoBase64URL.toBuffer(registration.response.attestationObject);
  const format = decodeAttestationObject(attestation).get('fmt');
  // The options ask for no attestation, which leaves these two formats. For android-key, the
  // library would fetch revocation lists from URLs in the client's own certificates.
  if (format !== 'none' && format !== 'packed') rejectPasskey();

  const relyingParty = getRelyingParty(settings);
  return verifyRegistrationResponse({
    response: { ...registration, clientExtensionResults: {} },
    expectedChallenge: (challenge) => redeemChallenge(database, challenge, accountId),
    expectedOrigin: relyingParty.origins,
    expectedRPID: relyingParty.id,
  });
}

export async function finishRegistration(
  context: ServerContext,
  accountId: string,
  registration: Registration
): Promise<void> {
  const verification = verifyRegistration(context, accountId, registration);
  const { registrationInfo } = await verification.catch(rejectPasskey);
  if (registrationInfo?.credential.id !== registration.id) rejectPasskey();

  const { id, publicKey, counter } = registrationInfo.credential;
  const inserted = await context.database
    .insertInto('passkey')
    .values({
      credential_id: id,
      account_id: accountId,
      public_key: Buffer.from(publicKey),
      counter,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) throw new ApiError('conflict', 'The passkey is already registered.');
}

export async function startAuthentication({ database, settings }: ServerContext) {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingParty(settings).id,
    userVerification: 'required',
  });
  await saveChallenge(database, options.challenge, null);
  return options;
}

export async function finishAuthentication(
  { database, settings }: ServerContext,
  assertion: z.infer<typeof assertionSchema>
): Promise<Account> {
  const row = await database
    .selectFrom('passkey')
    .innerJoin('account', 'account.id', 'passkey.account_id')
    .select([...ACCOUNT_COLUMNS, 'public_key as publicKey', 'counter'])
    .where('credential_id', '=', assertion.id)
    .executeTakeFirst();
  if (!row) rejectPasskey();

  const { publicKey, counter, ...account } = row;
  const relyingParty = getRelyingParty(settings);
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: { ...assertion, clientExtensionResults: {} },
    credential: { id: assertion.id, publicKey: new Uint8Array(publicKey), counter },
    expectedChallenge: (challenge) => redeemChallenge(database, challenge, null),
    expectedOrigin: relyingParty.origins,
    expectedRPID: relyingParty.id,
  }).catch(rejectPasskey);
  if (!verified) rejectPasskey();

  await database
    .updateTable('passkey')
    .set({ counter: authenticationInfo.newCounter, last_used_at: NOW })
    .where('credential_id', '=', assertion.id)
    .execute();
  return account;
}
