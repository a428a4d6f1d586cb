import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { LinkRow, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useDeviceState } from '@/hooks/app/use-device-state';
import { formatDate } from '@/services/language/format';

function SyncRow({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const [record] = useDeviceState('positionSync');
  const sync = useMutation({ mutationFn: useRuntime().runSync });
  const syncedAt = record?.accountId === accountId ? record.syncedAt : null;
  return (
    <ListRow
      icon="sync-outline"
      label={t('sync.syncNow')}
      detail={
        syncedAt
          ? t('sync.lastSynced', { time: formatDate(syncedAt, 'dateTime') })
          : t('sync.notSynced')
      }
      disabled={sync.isPending}
      onPress={() => sync.mutate()}
    />
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [account] = useDeviceState('account');
  return (
    <Section title={t('account.title')}>
      {account ? (
        <>
          <LinkRow
            icon="person-outline"
            label={t('account.title')}
            detail={account.email}
            onPress={() => navigation.navigate('Account')}
          />
          <SyncRow accountId={account.id} />
          <LinkRow
            icon="ban-outline"
            label={t('blocks.title')}
            onPress={() => navigation.navigate('Blocked')}
          />
          {account.role === 'moderator' && (
            <LinkRow
              icon="shield-outline"
              label={t('moderation.title')}
              onPress={() => navigation.navigate('Moderation')}
            />
          )}
        </>
      ) : (
        <LinkRow
          icon="person-outline"
          label={t('signIn.title')}
          detail={t('settings.signInDetail')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Section>
  );
}
