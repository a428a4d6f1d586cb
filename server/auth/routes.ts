import { z } from 'zod';
import {
  isValidEmail,
  isValidSignInCode,
  MAX_EMAIL_LENGTH,
  normalizeEmail,
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '@/lib/auth/credentials';
import { selectLanguage } from '@/lib/text/language';
import { findOrCreateAccount } from '@/server/account/account';
import { createBoundedStringSchema, NO_CONTENT } from '@/server/http/schemas';
import type { Server, ServerContext } from '@/server/http/server-context';
import { getSession } from './access';
import { createSession, deleteSession, signInResponseSchema } from './sessions';
import { issueSignInCode, redeemSignInCode } from './sign-in-codes';
import { limitCodeRequest, limitGuess } from './sign-in-limits';
import { sendSignInMail } from './sign-in-mail';

const INVALID_EMAIL = 'is not an email address';
const INVALID_CODE = 'must be six digits';

const emailSchema = createBoundedStringSchema(MAX_EMAIL_LENGTH, INVALID_EMAIL)
  .overwrite(normalizeEmail)
  .refine(isValidEmail, INVALID_EMAIL);
const codeSchema = createBoundedStringSchema(SIGN_IN_CODE_LENGTH, INVALID_CODE)
  .overwrite(normalizeSignInCode)
  .refine(isValidSignInCode, INVALID_CODE);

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
      const language = selectLanguage(request.headers['accept-language']?.split(',') ?? []);
      await limitCodeRequest(database, { email, ip: request.ip }, () =>
        issueSignInCode(database, email, (code) => sendSignInMail(mailer, email, code, language))
      );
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
      await limitGuess(database, { email, ip: request.ip }, () =>
        redeemSignInCode(database, email, code)
      );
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
