import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayNameForm } from '@/components/account/DisplayNameForm';
import { MemberGate } from '@/components/account/MemberGate';
import { PasskeySection } from '@/components/account/PasskeySection';
import { Button } from '@/components/ui/Button';
import { Confirmation } from '@/components/ui/Confirmation';
import { Column } from '@/components/ui/Layout';
import { ScrollBody, StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ScreenProps } from '@/hooks/app/use-app-navigation';
import { useDeviceState } from '@/hooks/app/use-device-state';
import { showToast } from '@/services/toast/toasts';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { session, runSync } = useRuntime();
  const [account] = useDeviceState('account');
  const [isDeleting, setIsDeleting] = useState(false);

  function closeScreen(message: string): void {
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  }

  const signOut = useMutation({
    // The latest position and Amens go to the account before its token ends.
    mutationFn: () => runSync().then(session.signOut),
    onSuccess: () => closeScreen(t('account.signedOut')),
  });

  return (
    <StackScreen title={t('account.title')}>
      <MemberGate>
        <ScrollBody>
          <Section title={t('account.profile')}>
            <Text>{account?.email}</Text>
            <DisplayNameForm
              submitLabel={t('account.saveName')}
              onSaved={() => showToast(t('account.nameSaved'))}
            />
          </Section>
          <PasskeySection />
          <Column gap="sm">
            <Button
              variant="outlined"
              label={t('account.signOut')}
              isBusy={signOut.isPending}
              onPress={signOut.mutate}
            />
            <Button
              variant="plain"
              label={t('account.delete')}
              onPress={() => setIsDeleting(true)}
            />
          </Column>
        </ScrollBody>
        {isDeleting && (
          <Sheet title={t('account.delete')} onClose={() => setIsDeleting(false)}>
            <Confirmation
              message={t('account.deleteWarning')}
              confirmLabel={t('account.deleteConfirm')}
              onConfirm={() =>
                session.deleteAccount().then(() => closeScreen(t('account.deleted')))
              }
            />
          </Sheet>
        )}
      </MemberGate>
    </StackScreen>
  );
}
