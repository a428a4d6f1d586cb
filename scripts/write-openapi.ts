import { writeFile } from 'node:fs/promises';
import { buildServer } from '@/server/build-server';
import { createSmtpMailer } from '@/server/mail/smtp-mailer';
import { parseSettings, serverSettingsSchema } from '@/server/settings';

/** The server never listens here, so it opens neither of its connections. */
async function writeOpenApiFile(): Promise<void> {
  const { server } = await buildServer({
    settings: parseSettings(serverSettingsSchema, {
      DATABASE_URL: 'postgres://localhost/unused',
      PUBLIC_URL: 'http://localhost',
    }),
    mailer: createSmtpMailer('smtp://localhost', 'unused@localhost'),
    purchaseVerifier: null,
  });
  await server.ready();
  await writeFile('openapi.json', `${JSON.stringify(server.swagger(), null, 2)}\n`);
  await server.close();
}

void writeOpenApiFile();
