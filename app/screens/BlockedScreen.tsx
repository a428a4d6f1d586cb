import { useTranslation } from 'react-i18next';
import { MemberGate } from '@/components/account/MemberGate';
import { PagedList } from '@/components/community/PagedList';
import { ListItemFrame } from '@/components/ui/ListItemFrame';
import { RemovableRow } from '@/components/ui/RemovableRow';
import { StackScreen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import { usePagedQuery } from '@/hooks/community/use-paged-query';
import { deleteBlock, listBlocks } from '@/services/api/generated';
import { formatDate } from '@/services/language/format';

function BlockList() {
  const { t } = useTranslation();
  const { client, queryClient } = useAccountScope();
  const query = usePagedQuery(['blocks'], () => listBlocks({ client }));
  return (
    <PagedList
      query={query}
      emptyState={
        <StatusMessage
          icon="people-outline"
          title={t('blocks.emptyTitle')}
          message={t('blocks.emptyMessage')}
        />
      }
      getKey={(block) => block.id}
      renderItem={({ id, nameShown, createdAt }) => (
        <ListItemFrame>
          <RemovableRow
            key={id}
            label={nameShown}
            detail={formatDate(createdAt, 'long')}
            removeLabel={t('blocks.unblock')}
            onRemove={() =>
              deleteBlock({ client, path: { id } }).then(() => queryClient.invalidateQueries())
            }
          />
        </ListItemFrame>
      )}
    />
  );
}

export function BlockedScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('blocks.title')}>
      <MemberGate>
        <BlockList />
      </MemberGate>
    </StackScreen>
  );
}
