import type { AxiosResponse } from 'axios';
import type { CrashReporter } from '@/services/crash/crash-reporter';
import type { ResponseCache } from './response-cache';

export interface CachedRequest<Data> {
  key: string;
  sendRequest(headers: Record<string, string>): Promise<AxiosResponse<Data>>;
}

interface CacheDependencies {
  responseCache: ResponseCache;
  crashReporter: CrashReporter;
}

/**
 * Passes any cached copy to `onCached` at once, then revalidates it by ETag and resolves to the
 * current data. A failing cache is treated as an empty one.
 */
export async function fetchThroughCache<Data>(
  { responseCache, crashReporter }: CacheDependencies,
  { key, sendRequest }: CachedRequest<Data>,
  onCached: (data: Data) => Promise<void>
): Promise<Data> {
  function reportCacheError(error: unknown): undefined {
    crashReporter.reportError(error, 'study_cache');
  }

  const cached = await responseCache
    .readResponse(key)
    .then((entry) => entry && { etag: entry.etag, data: JSON.parse(entry.json) as Data })
    .catch(reportCacheError);
  if (cached) await onCached(cached.data);

  const response = await sendRequest(cached?.etag ? { 'If-None-Match': cached.etag } : {});
  if (cached && response.status === 304) {
    responseCache.markUsed(key).catch(reportCacheError);
    return cached.data;
  }
  const entry = { etag: response.headers.etag ?? null, json: JSON.stringify(response.data) };
  await responseCache.writeResponse(key, entry).catch(reportCacheError);
  return response.data;
}
