import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/community/PagedList';
import { ListItemFrame } from '@/components/ui/ListItemFrame';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import { usePagedQuery } from '@/hooks/community/use-paged-query';
import { listModerationQueue } from '@/services/api/generated';
import { ReportedPostCard } from './ReportedPostCard';

export function ReportQueue() {
  const { t } = useTranslation();
  const { client } = useAccountScope();
  const query = usePagedQuery(['moderation-queue'], (cursor) =>
    listModerationQueue({ client, query: { cursor } })
  );
  return (
    <PagedList
      query={query}
      emptyState={
        <StatusMessage
          icon="shield-checkmark-outline"
          title={t('moderation.queueEmptyTitle')}
          message={t('moderation.queueEmptyMessage')}
        />
      }
      getKey={(item) => item.targetId}
      renderItem={(item) => (
        <ListItemFrame>
          <ReportedPostCard key={item.targetId} item={item} />
        </ListItemFrame>
      )}
    />
  );
}
