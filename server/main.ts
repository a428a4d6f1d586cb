import closeWithGrace from 'close-with-grace';
import { buildServer } from './build-server';
import { migrateDatabase } from './database/migrate';
import { createSmtpMailer } from './mail/smtp-mailer';
import { parseSettings, releaseSettingsSchema } from './settings';

const SHUTDOWN_TIMEOUT_MS = 15_000;

async function startServer(): Promise<void> {
  const settings = parseSettings(releaseSettingsSchema, process.env);
  await migrateDatabase(settings);
  const { server } = await buildServer({
    settings,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    purchaseVerifier: null,
  });
  const logError = (err: unknown) => server.log.error({ err }, 'uncaught error');
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, onSecondError: logError }, async ({ err }) => {
    if (err) logError(err);
    await server.close();
  });
  await server.listen({ host: settings.HOST, port: settings.PORT });
}

startServer().catch((error: Error) => {
  console.error(`The server did not start: ${error.message}`);
  process.exit(1);
});
