import { fork } from 'node:child_process';
import { API_PORT, APP_PORT } from '@/dev/ports';
import type { Mailer } from '@/server/mail/mailer';
import { ensureDatabase } from './dev-databases';
import { startLocalServer } from './local-server';
import { seedSamplePosts } from './sample-posts';
import { extractSignInCode } from './sign-in-code';
import { seedTestLogins } from './test-logins';

const printingMailer: Mailer = {
  sendMail: async (mail) => console.log(`Sign-in code for ${mail.to}: ${extractSignInCode(mail)}`),
};

/** Runs in its own process, because parsing the commentary would block the API's event loop. */
function startCommentaryImport(databaseUrl: string): void {
  fork('server/admin/main.ts', ['import-commentary'], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

async function startDevServer(): Promise<void> {
  const databaseUrl = await ensureDatabase('wicklight_dev');
  const { context, url } = await startLocalServer({
    databaseUrl,
    mailer: printingMailer,
    port: API_PORT,
    environment: { WEB_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}` },
  });
  const accounts = await seedTestLogins(context.database);
  const readers = accounts.filter(({ role }) => role === 'user');
  await seedSamplePosts(context, readers);
  console.log(`API listening on ${url}`);
  console.log(`Test logins: ${accounts.map(({ email }) => email).join(', ')}`);
  console.log('Sign-in codes are printed here.');
  startCommentaryImport(databaseUrl);
}

startDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
