import { type QueryKey, useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { listRefsWithTitle, type Verse } from '@/lib/bible/verse';
import { getStudy, listSources } from '@/services/api/generated';
import { type CachedRequest, fetchThroughCache } from '@/services/study/cached-request';
import { labelEntryRanges } from '@/services/study/entry-ranges';

const MEMORY_CACHE_TIME_MS = 60_000;

/** A query that has its stored copy as data while it revalidates, and keeps it if that fails. */
function useCachedQuery<Response, Data>(
  queryKey: QueryKey,
  request: CachedRequest<Response>,
  prepareData: (response: Response) => Promise<Data>
) {
  const { responseCache, device } = useRuntime();
  const dependencies = { responseCache, crashReporter: device.crashReporter };
  return useQuery({
    queryKey,
    gcTime: MEMORY_CACHE_TIME_MS,
    async queryFn({ client: queryClient }) {
      const response = await fetchThroughCache(dependencies, request, async (cached) => {
        queryClient.setQueryData(queryKey, await prepareData(cached));
      });
      return prepareData(response);
    },
  });
}

export function useStudyEntries(verse: Verse) {
  const { translationId } = verse;
  const { library, session } = useRuntime();
  const ref = listRefsWithTitle(verse).join(',');
  return useCachedQuery(
    ['study', ref, translationId],
    {
      key: `study/${ref}`,
      sendRequest: (headers) => getStudy({ client: session.publicClient, query: { ref }, headers }),
    },
    async ({ items }) => labelEntryRanges(await library.getBible(translationId), items)
  );
}

export function useStudySources() {
  const { session } = useRuntime();
  return useCachedQuery(
    ['sources'],
    {
      key: 'sources',
      sendRequest: (headers) => listSources({ client: session.publicClient, headers }),
    },
    async ({ items }) => items
  );
}
