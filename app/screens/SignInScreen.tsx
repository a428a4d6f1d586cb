import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody, StackScreen } from '@/components/ui/Screen';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ScreenProps } from '@/hooks/app/use-app-navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { scope, expiredEmail } = useStore(useRuntime().session.store);
  const [{ email, isCodeSent }, setStep] = useState({
    email: expiredEmail ?? '',
    isCodeSent: false,
  });

  useEffect(() => {
    if (scope.accountId) navigation.goBack();
  }, [scope.accountId, navigation]);

  return (
    <StackScreen title={t('signIn.title')}>
      <ScrollBody>
        {expiredEmail !== null && !isCodeSent && <Notice message={t('errors.unauthenticated')} />}
        {isCodeSent ? (
          <CodeStep email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
        ) : (
          <EmailStep
            initialEmail={email}
            onCodeSent={(address) => setStep({ email: address, isCodeSent: true })}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
