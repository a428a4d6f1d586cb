import { SIGN_IN_CODE_LIFETIME_MINUTES as MINUTES } from '@/lib/auth/credentials';
import type { Language } from '@/lib/text/language';
import { ApiError } from '@/server/http/api-error';
import type { Mailer } from '@/server/mail/mailer';

const TEMPLATES: Record<Language, { subject: string; intro: string; footer: string }> = {
  en: {
    subject: 'Your Wicklight sign-in code',
    intro: 'Enter this code in Wicklight to sign in:',
    footer: `It works once, for ${MINUTES} minutes. If you didn't ask for it, you can ignore this email.`,
  },
  es: {
    subject: 'Tu código de acceso a Wicklight',
    intro: 'Escribe este código en Wicklight para iniciar sesión:',
    footer: `Sirve una sola vez, durante ${MINUTES} minutos. Si no lo pediste, puedes ignorar este correo.`,
  },
  fr: {
    subject: 'Votre code de connexion Wicklight',
    intro: 'Saisissez ce code dans Wicklight pour vous connecter :',
    footer: `Il est valable une seule fois, pendant ${MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez ce message.`,
  },
};

export async function sendSignInMail(
  mailer: Mailer,
  to: string,
  code: string,
  language: Language
): Promise<void> {
  const { subject, intro, footer } = TEMPLATES[language];
  try {
    await mailer.sendMail({ to, subject, text: `${intro}\n\n${code}\n\n${footer}\n` });
  } catch (cause) {
    throw new ApiError('mail_failed', 'The sign-in email could not be sent.', { cause });
  }
}
