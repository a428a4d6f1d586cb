import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { AccountQueries } from './AccountQueries';

interface MemberGateProps {
  /** Why to sign in. */
  message?: string;
  /** Shown above the invitation. */
  header?: ReactNode;
  children: ReactNode;
}

/** Shows its children to a signed-in reader, and an invitation to anyone else. */
export function MemberGate({ message, header, children }: MemberGateProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { accountId } = useAccountScope();
  if (accountId) return <AccountQueries>{children}</AccountQueries>;
  return (
    <ScrollBody>
      {header}
      <StatusMessage
        icon="people-outline"
        title={t('signIn.invitation')}
        message={message ?? t('signIn.reason')}
      >
        <Button label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
      </StatusMessage>
    </ScrollBody>
  );
}
