import { z } from 'zod';
import { timestampSchema } from '@/server/http/schemas';

// WebAuthn limits a credential id to 1,023 bytes.
const credentialIdSchema = z.base64url().min(1).max(1364);
const publicKeyType = z.literal('public-key');
const requirementSchema = z.enum(['discouraged', 'preferred', 'required']).optional();

const credentialSchema = z.object({
  id: credentialIdSchema,
  rawId: credentialIdSchema,
  type: publicKeyType,
});

export const registrationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: z.base64url(), attestationObject: z.base64url() }),
});

export const assertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: z.base64url(),
    authenticatorData: z.base64url(),
    signature: z.base64url(),
  }),
});

/** Omits `extensions`: react-native-passkeys raises an alert for one that goes unanswered. */
export const registrationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string().optional(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ alg: z.number(), type: publicKeyType })),
  timeout: z.number().optional(),
  excludeCredentials: z.array(z.object({ id: z.string(), type: publicKeyType })).optional(),
  authenticatorSelection: z
    .object({
      residentKey: requirementSchema,
      requireResidentKey: z.boolean().optional(),
      userVerification: requirementSchema,
    })
    .optional(),
});

export const assertionOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string().optional(),
  timeout: z.number().optional(),
  userVerification: requirementSchema,
});

export const passkeySchema = z
  .object({ id: z.string(), createdAt: timestampSchema, lastUsedAt: timestampSchema.nullable() })
  .meta({ id: 'Passkey' });
