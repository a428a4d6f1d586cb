import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { type GetCountsResponse, getCounts } from '@/services/api/generated';
import type { Bible } from '@/services/bible/bible';
import type { AccountScope } from '@/services/session/session';
import type { AccountStore } from '@/services/storage/stored-state';

export type VerseCounts = GetCountsResponse['items'][number];

export const COUNTS_QUERY = { queryKey: ['counts'] };

const BLOCK_SIZE = 40;
// Blocks overlap, so that the previous block still covers the screen while the next one loads.
const BLOCK_OVERLAP = 10;
const STALE_TIME_MS = 60_000;

/** Stores which of `items` have the reader's Amen, for when counts are unavailable. */
export function recordConfirmedAmens(
  accountStore: AccountStore,
  items: Pick<VerseCounts, 'ref' | 'amen'>[]
): void {
  const refs = new Set(accountStore.getState().confirmedAmens);
  const changedItems = items.filter(({ ref, amen }) => refs.has(ref) !== amen);
  for (const { ref, amen } of changedItems) {
    if (amen) refs.add(ref);
    else refs.delete(ref);
  }
  if (changedItems.length > 0) accountStore.setState({ confirmedAmens: [...refs] });
}

/** One request for the Amen and Voice counts of the run of verses around `verseIndex`. */
export function createCountsQuery(
  { client, accountStore }: AccountScope,
  bible: Bible,
  verseIndex: number
) {
  const blockStart = verseIndex - (verseIndex % BLOCK_SIZE);
  return queryOptions({
    queryKey: [...COUNTS_QUERY.queryKey, bible.translationId, blockStart],
    staleTime: STALE_TIME_MS,
    gcTime: STALE_TIME_MS,
    async queryFn({ signal }): Promise<VerseCounts[]> {
      const verses = await bible.loadVerses(
        blockStart - BLOCK_OVERLAP,
        blockStart + BLOCK_SIZE + BLOCK_OVERLAP
      );
      const refs = verses.flatMap((verse) => verse.refs).join(',');
      const { items } = (await getCounts({ client, query: { refs } })).data;
      if (!signal.aborted) recordConfirmedAmens(accountStore, items);
      return items;
    },
  });
}

export function invalidateCounts(queryClient: QueryClient): void {
  void queryClient.invalidateQueries(COUNTS_QUERY);
}
