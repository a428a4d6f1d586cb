import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Ref } from '@/lib/bible/ref';
import type { VerseLocation } from '@/lib/bible/verse';
import { useReading } from './use-reading';

const CACHE_TIME_MS = 10_000;

/** Loads `ref` in the reader's translation or, if that lacks it, at `origin` or in another. */
export function useVerse(ref: Ref, origin?: VerseLocation) {
  const { library } = useRuntime();
  const translationId = useReading((state) => state.position.translationId);
  return useQuery({
    queryKey: ['verse', ref, translationId, origin],
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: CACHE_TIME_MS,
    async queryFn() {
      const verse = await library.findVerse(ref, translationId, origin);
      if (!verse) throw new Error(`No bundled translation has ref ${ref}`);
      return verse;
    },
  });
}
