import { createTransport } from 'nodemailer';
import { applyTimeout } from '@/lib/async/timeout';
import type { Mailer } from './mailer';

// Below the app's 10 s request timeout, so that the app can say why no code came.
const SMTP_TIMEOUT_MS = 7000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      // nodemailer's timeouts apply to each step of the dialogue, not to the whole.
      await applyTimeout(transport.sendMail({ ...mail, from }), SMTP_TIMEOUT_MS);
    },
  };
}
