import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { ErrorNotice } from '@/components/ui/Notice';
import { RemovableRow } from '@/components/ui/RemovableRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import { deletePasskey, listPasskeys } from '@/services/api/generated';
import { formatDate } from '@/services/language/format';
import { addPasskey, arePasskeysSupported } from '@/services/session/passkeys';

export function PasskeySection() {
  const { t } = useTranslation();
  const { client } = useAccountScope();
  const query = useQuery({
    queryKey: ['passkeys'],
    queryFn: async () => (await listPasskeys({ client })).data.items,
  });
  const addition = useMutation({
    mutationFn: () => addPasskey(client),
    onSuccess: () => query.refetch(),
  });

  return (
    <Section title={t('account.passkeys')}>
      <Text variant="caption" color="muted">
        {t('account.passkeysExplained')}
      </Text>
      {!query.data && <LoadingState query={query} />}
      {query.data?.map(({ id, createdAt, lastUsedAt }) => (
        <RemovableRow
          key={id}
          label={t('account.passkeyAdded', { date: formatDate(createdAt, 'medium') })}
          detail={
            lastUsedAt
              ? t('account.passkeyUsed', { date: formatDate(lastUsedAt, 'medium') })
              : t('account.passkeyUnused')
          }
          removeLabel={t('common.remove')}
          onRemove={() => deletePasskey({ client, path: { id } }).then(() => query.refetch())}
        />
      ))}
      <ErrorNotice error={addition.error} />
      {arePasskeysSupported() && (
        <Button
          variant="outlined"
          icon="key-outline"
          label={t('account.addPasskey')}
          isBusy={addition.isPending}
          onPress={addition.mutate}
        />
      )}
    </Section>
  );
}
