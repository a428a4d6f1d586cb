import type { Mail } from '@/server/mail/mailer';

export function extractSignInCode(mail: Mail | undefined): string | undefined {
  return mail?.text.match(/^\d{6}$/m)?.[0];
}
