import { z } from 'zod';
import {
  isValidEmail,
  isValidSignInCode,
  normalizeEmail,
  normalizeSignInCode,
} from '@/lib/auth/credentials';
import { selectLanguage } from '@/lib/text/language';
import { findOrCreateAccount } from '@/server/account/account';
import { ApiError } from '@/server/http/api-error';
import { NO_CONTENT } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { consumeRateLimit, getIpSubject, refundRateLimit } from '@/server/rate-limit/rate-limit';
import { getSession } from './access';
import { createSession, deleteSession, signInResponseSchema } from './sessions';
import { issueSignInCode, redeemSignInCode } from './sign-in-codes';
import { composeSignInMail } from './sign-in-mail';

// The IP limits are higher because a carrier or a church shares one address among many phones.
const CODES_BY_EMAIL = { name: 'codes_by_email', maxCount: 5, windowSeconds: 15 * 60 };
const CODES_BY_IP = { name: 'codes_by_ip', maxCount: 60, windowSeconds: 10 * 60 };
const GUESSES_BY_EMAIL = { name: 'guesses_by_email', maxCount: 10, windowSeconds: 60 * 60 };
const GUESSES_BY_IP = { name: 'guesses_by_ip', maxCount: 50, windowSeconds: 60 * 60 };

const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .refine(isValidEmail, 'is not an email address');
const codeSchema = z
  .string()
  .overwrite(normalizeSignInCode)
  .refine(isValidSignInCode, 'must be six digits');

export function registerAuthRoutes(server: Server, { database, mailer }: ServerContext): void {
  // This route never reads the account table, so it cannot reveal who has an account.
  server.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'requestSignInCode',
        body: z.object({ email: emailSchema }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { email } = request.body;
      await consumeRateLimit(database, CODES_BY_IP, getIpSubject(request.ip));
      await consumeRateLimit(database, CODES_BY_EMAIL, email);
      const code = await issueSignInCode(database, email);
      const language = selectLanguage(request.headers['accept-language']?.split(',') ?? []);
      await mailer.sendMail(composeSignInMail(email, code, language)).catch((cause: unknown) => {
        throw new ApiError('mail_failed', 'The sign-in email could not be sent.', { cause });
      });
      return reply.status(204).send(null);
    }
  );

  server.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'verifySignInCode',
        body: z.object({ email: emailSchema, code: codeSchema }),
        response: { 200: signInResponseSchema },
      },
    },
    async (request) => {
      const { email, code } = request.body;
      const ipSubject = getIpSubject(request.ip);
      await consumeRateLimit(database, GUESSES_BY_IP, ipSubject);
      await consumeRateLimit(database, GUESSES_BY_EMAIL, email);
      await redeemSignInCode(database, email, code);
      await refundRateLimit(database, GUESSES_BY_IP, ipSubject);
      await refundRateLimit(database, GUESSES_BY_EMAIL, email);
      const user = await findOrCreateAccount(database, email);
      return { token: await createSession(database, user.id), user };
    }
  );

  server.post(
    '/auth/sign-out',
    { schema: { operationId: 'signOut', response: NO_CONTENT } },
    async (request, reply) => {
      const session = getSession(request);
      await deleteSession(database, session);
      server.realtime.publishSessionEnd(session.account.id);
      return reply.status(204).send(null);
    }
  );
}
