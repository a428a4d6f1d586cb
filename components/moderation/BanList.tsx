import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/community/PagedList';
import { ListItemFrame } from '@/components/ui/ListItemFrame';
import { RemovableRow } from '@/components/ui/RemovableRow';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import { usePagedQuery } from '@/hooks/community/use-paged-query';
import { deleteBan, listBans } from '@/services/api/generated';
import { formatDate } from '@/services/language/format';

export function BanList() {
  const { t } = useTranslation();
  const { client } = useAccountScope();
  const query = usePagedQuery(['bans'], () => listBans({ client }));
  return (
    <PagedList
      query={query}
      emptyState={
        <StatusMessage
          icon="people-outline"
          title={t('moderation.bansEmptyTitle')}
          message={t('moderation.bansEmptyMessage')}
        />
      }
      getKey={(ban) => ban.id}
      renderItem={({ id, nameShown, bannedAt }) => (
        <ListItemFrame>
          <RemovableRow
            key={id}
            label={nameShown ?? t('moderation.deletedAccount')}
            detail={formatDate(bannedAt, 'long')}
            removeLabel={t('moderation.unban')}
            onRemove={() => deleteBan({ client, path: { id } }).then(() => query.refetch())}
          />
        </ListItemFrame>
      )}
    />
  );
}
