import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCountdown } from '@/hooks/account/use-countdown';
import {
  isValidSignInCode,
  normalizeSignInCode,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@/lib/auth/credentials';
import { requestSignInCode, verifySignInCode } from '@/services/api/generated';

const RESEND_DELAY_MS = 30_000;

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const client = session.publicClient;
  const [input, setInput] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const seconds = useCountdown(sentAt + RESEND_DELAY_MS);

  const verification = useMutation({
    async mutationFn(code: string) {
      const { data } = await verifySignInCode({ client, body: { email, code } });
      await session.signIn(data);
    },
  });
  const resend = useMutation({
    mutationFn: () => requestSignInCode({ client, body: { email } }),
    onSuccess() {
      setSentAt(Date.now());
      setInput('');
      verification.reset();
    },
  });

  /** A complete code is submitted at once, whether typed, pasted or autofilled. */
  function changeInput(text: string): void {
    const code = normalizeSignInCode(text);
    setInput(code);
    if (code !== input && isValidSignInCode(code) && !verification.isPending)
      verification.mutate(code);
  }

  return (
    <>
      <Text color="muted">
        {t('signIn.codeSent', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      </Text>
      <TextField
        label={t('signIn.code')}
        value={input}
        onChangeText={changeInput}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ErrorNotice error={verification.error} />
      <Button
        label={t('signIn.verify')}
        isBusy={verification.isPending}
        isDisabled={!isValidSignInCode(input)}
        onPress={() => verification.mutate(input)}
      />
      <Column>
        <ErrorNotice error={resend.error} />
        <Button
          variant="plain"
          label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
          isBusy={resend.isPending}
          isDisabled={seconds > 0}
          onPress={resend.mutate}
        />
        <Button variant="plain" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </Column>
    </>
  );
}
