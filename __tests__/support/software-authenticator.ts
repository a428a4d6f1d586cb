import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;
const ES256 = -7;

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  // The COSE labels of key type, algorithm, curve, x and y.
  const fields = [
    [1, 2],
    [3, ES256],
    [-1, 1],
    [-2, Buffer.from(x, 'base64url')],
    [-3, Buffer.from(y, 'base64url')],
  ];
  return isoCBOR.encode(new Map(fields));
}

/** A WebAuthn authenticator with one credential. `overrides` change a single response. */
export function createAuthenticator(defaultOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = credentialId.toString('base64url');

  function signChallenge(type, ceremony, credentialData = []) {
    const { challenge, rpId, origin = defaultOrigin, isVerified = true, counter = 0 } = ceremony;
    const flags =
      USER_PRESENT |
      (isVerified ? USER_VERIFIED : 0) |
      (credentialData.length ? HAS_CREDENTIAL : 0);
    const clientDataJSON = JSON.stringify({ type, challenge, origin });
    const authenticatorData = Buffer.concat([
      hash('sha256', rpId, 'buffer'),
      Buffer.from([flags, 0, 0, 0, counter]),
      ...credentialData,
    ]);
    const signedData = Buffer.concat([authenticatorData, hash('sha256', clientDataJSON, 'buffer')]);
    return { clientDataJSON, authenticatorData, signature: sign('sha256', signedData, privateKey) };
  }

  function encodeCredential(response) {
    const fields = Object.entries(response).map(([name, value]) => [
      name,
      Buffer.from(value).toString('base64url'),
    ]);
    return { id, rawId: id, type: 'public-key', response: Object.fromEntries(fields) };
  }

  return {
    id,
    createRegistration({ challenge, rp }, { format = 'none', ...overrides } = {}) {
      const aaguid = Buffer.alloc(16);
      const { clientDataJSON, authenticatorData, signature } = signChallenge(
        'webauthn.create',
        { challenge, rpId: rp.id, ...overrides },
        [aaguid, Buffer.from([0, credentialId.length]), credentialId, encodeCoseKey(publicKey)]
      );
      const statement = format === 'none' ? {} : { alg: ES256, sig: signature };
      const attestation = new Map([
        ['fmt', format],
        ['attStmt', new Map(Object.entries(statement))],
        ['authData', authenticatorData],
      ]);
      return encodeCredential({ clientDataJSON, attestationObject: isoCBOR.encode(attestation) });
    },
    createAssertion: (options, overrides) =>
      encodeCredential(signChallenge('webauthn.get', { ...options, ...overrides })),
  };
}
