import { useTranslation } from 'react-i18next';
import { MemberGate } from '@/components/account/MemberGate';
import { PeopleList } from '@/components/community/PeopleList';
import { StackScreen } from '@/components/ui/Screen';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import { usePagedQuery } from '@/hooks/community/use-paged-query';
import { deleteBlock, listBlocks } from '@/services/api/generated';

function BlockList() {
  const { client } = useAccountScope();
  const query = usePagedQuery(['blocks'], () => listBlocks({ client }));
  return (
    <PeopleList
      kind="blocks"
      query={query}
      getDate={(block) => block.createdAt}
      onRemove={(id) => deleteBlock({ client, path: { id } })}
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
