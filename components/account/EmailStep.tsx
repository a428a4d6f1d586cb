import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useRuntime } from '@/contexts/RuntimeContext';
import { isValidEmail, normalizeEmail } from '@/lib/auth/credentials';
import { requestSignInCode } from '@/services/api/generated';
import { arePasskeysSupported, authenticateWithPasskey } from '@/services/session/passkeys';

export function EmailStep({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent(email: string): void;
}) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const client = session.publicClient;
  const [input, setInput] = useState(initialEmail);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const email = normalizeEmail(input);

  const codeRequest = useMutation({
    mutationFn: (address: string) => requestSignInCode({ client, body: { email: address } }),
    onSuccess: (_response, address) => onCodeSent(address),
  });
  const passkeySignIn = useMutation({
    async mutationFn() {
      const result = await authenticateWithPasskey(client);
      if (result) await session.signIn(result);
    },
  });

  function submitEmail(): void {
    setHasSubmitted(true);
    if (isValidEmail(email) && !codeRequest.isPending) codeRequest.mutate(email);
  }

  return (
    <>
      <Text color="muted">{t('signIn.reason')}</Text>
      <TextField
        label={t('signIn.email')}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={submitEmail}
        errorMessage={hasSubmitted && !isValidEmail(email) ? t('signIn.emailInvalid') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <ErrorNotice error={codeRequest.error} />
      <Button label={t('signIn.sendCode')} isBusy={codeRequest.isPending} onPress={submitEmail} />
      {arePasskeysSupported() && (
        <Button
          variant="outlined"
          icon="key-outline"
          label={t('signIn.usePasskey')}
          isBusy={passkeySignIn.isPending}
          onPress={passkeySignIn.mutate}
        />
      )}
      <ErrorNotice error={passkeySignIn.error} />
    </>
  );
}
