import { PeopleList } from '@/components/community/PeopleList';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import { usePagedQuery } from '@/hooks/community/use-paged-query';
import { deleteBan, listBans } from '@/services/api/generated';

export function BanList() {
  const { client } = useAccountScope();
  const query = usePagedQuery(['bans'], () => listBans({ client }));
  return (
    <PeopleList
      kind="bans"
      query={query}
      getDate={(ban) => ban.bannedAt}
      onRemove={(id) => deleteBan({ client, path: { id } })}
    />
  );
}
