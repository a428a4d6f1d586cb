import { type QueryClient, type QueryKey, queryOptions } from '@tanstack/react-query';
import type { AxiosResponse } from 'axios';
import type { CrashReporter } from '@/services/crash/crash-reporter';
import type { ResponseCache } from './response-cache';

export interface CacheDependencies {
  queryClient: QueryClient;
  responseCache: ResponseCache;
  crashReporter: CrashReporter;
}

interface CachedRequest<Response, Data> {
  queryKey: QueryKey;
  cacheKey: string;
  sendRequest(headers: Record<string, string>): Promise<AxiosResponse<Response>>;
  prepareData(response: Response): Promise<Data>;
}

const MEMORY_CACHE_TIME_MS = 60_000;

/**
 * A query that shows its stored copy at once, revalidates it by ETag, and keeps it if that fails.
 * A failing cache is treated as an empty one.
 */
export function createCachedQuery<Response, Data>(
  { queryClient, responseCache, crashReporter }: CacheDependencies,
  { queryKey, cacheKey, sendRequest, prepareData }: CachedRequest<Response, Data>
) {
  type Version = { etag: string | null; data: Data };

  function reportCacheError(error: unknown): undefined {
    crashReporter.reportError(error, 'study_cache');
  }

  async function loadStoredVersion(): Promise<Version | undefined> {
    const stored = await responseCache.readResponse(cacheKey);
    if (!stored) return undefined;
    const data = await prepareData(JSON.parse(stored.json));
    return queryClient.setQueryData<Version>(
      queryKey,
      (current) => current ?? { etag: stored.etag, data }
    );
  }

  async function restoreVersion(): Promise<Version | undefined> {
    return (
      queryClient.getQueryData<Version>(queryKey) ?? loadStoredVersion().catch(reportCacheError)
    );
  }

  async function revalidateVersion(): Promise<Version> {
    const cached = await restoreVersion();
    const response = await sendRequest(cached?.etag ? { 'If-None-Match': cached.etag } : {});
    if (cached && response.status === 304) {
      responseCache.markUsed(cacheKey).catch(reportCacheError);
      return cached;
    }
    const etag = response.headers.etag ?? null;
    await responseCache
      .writeResponse(cacheKey, { etag, json: JSON.stringify(response.data) })
      .catch(reportCacheError);
    return { etag, data: await prepareData(response.data) };
  }

  return {
    /** Loads the stored copy into memory, so that a screen can open with it in one render. */
    restoreVersion,
    options: queryOptions({
      queryKey,
      queryFn: revalidateVersion,
      select: (version) => version.data,
      gcTime: MEMORY_CACHE_TIME_MS,
    }),
  };
}
