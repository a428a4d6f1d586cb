import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { extractSignInCode } from '@/dev/server/sign-in-code';

export const REJECTED_RECIPIENT = 'rejected@example.org';
/** The listener never answers a mail to this address. */
export const STALLED_RECIPIENT = 'stalled@example.org';

/** Starts a real SMTP server on loopback. `mails` collects what it receives. */
export async function startSmtpListener() {
  const mails = [];
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      if (address === REJECTED_RECIPIENT) done(new Error(`No mailbox for ${address}`));
      else if (address !== STALLED_RECIPIENT) done();
    },
    async onData(stream, { envelope }, done) {
      const { from, subject, text } = await simpleParser(stream);
      const to = envelope.rcptTo.map(({ address }) => address).join();
      mails.push({ to, from: from.value[0], subject, text });
      done();
    },
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.server.address().port}`,
    mails,
    getLastCode: (email) => extractSignInCode(mails.findLast((mail) => mail.to === email)),
    stop: () => new Promise((resolve) => listener.close(resolve)),
  };
}
