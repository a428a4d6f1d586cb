import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ListItemFrame } from '@/components/ui/ListItemFrame';
import { RemovableRow } from '@/components/ui/RemovableRow';
import { StatusMessage } from '@/components/ui/StatusMessage';
import type { PagedQuery } from '@/hooks/community/use-paged-query';
import { formatDate } from '@/services/language/format';
import { PagedList } from './PagedList';

interface PeopleListProps<Item> {
  /** The catalog section with the list's strings. */
  kind: 'blocks' | 'bans';
  query: PagedQuery<Item>;
  getDate(item: Item): string;
  onRemove(id: string): Promise<unknown>;
}

/** Blocked or banned people, each with the action that reverses it. */
export function PeopleList<Item extends { id: string; nameShown: string | null }>({
  kind,
  query,
  getDate,
  onRemove,
}: PeopleListProps<Item>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <PagedList
      query={query}
      emptyState={
        <StatusMessage
          icon="people-outline"
          title={t(`${kind}.emptyTitle`)}
          message={t(`${kind}.emptyMessage`)}
        />
      }
      getKey={(item) => item.id}
      renderItem={(item) => (
        <ListItemFrame>
          <RemovableRow
            key={item.id}
            label={item.nameShown ?? t('moderation.deletedAccount')}
            detail={formatDate(getDate(item), 'long')}
            removeLabel={t(`${kind}.remove`)}
            onRemove={() => onRemove(item.id).then(() => queryClient.invalidateQueries())}
          />
        </ListItemFrame>
      )}
    />
  );
}
