import { listRefsWithTitle, type Verse } from '@/lib/bible/verse';
import type { ApiClient } from '@/services/api/api-client';
import { getStudy, listSources } from '@/services/api/generated';
import type { Library } from '@/services/bible/library';
import { type CacheDependencies, createCachedQuery } from './cached-query';
import { labelEntryRanges } from './entry-ranges';

export function createStudyQueries(client: ApiClient, library: Library, cache: CacheDependencies) {
  return {
    createEntriesQuery(verse: Verse) {
      const ref = listRefsWithTitle(verse).join(',');
      return createCachedQuery(cache, {
        queryKey: ['study', ref, verse.translationId],
        cacheKey: `study/${ref}`,
        sendRequest: (headers) => getStudy({ client, query: { ref }, headers }),
        prepareData: async ({ items }) =>
          labelEntryRanges(await library.getBible(verse.translationId), items),
      });
    },

    createSourcesQuery: () =>
      createCachedQuery(cache, {
        queryKey: ['sources'],
        cacheKey: 'sources',
        sendRequest: (headers) => listSources({ client, headers }),
        prepareData: async ({ items }) => items,
      }),
  };
}
