import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Ref } from '@/lib/bible/ref';
import type { TranslationId } from '@/lib/bible/translations';
import { useReading } from './use-reading';

const CACHE_TIME_MS = 10_000;

/** Loads `ref` in the reader's translation or, if that lacks it, in `fallbackId` or another. */
export function useVerse(ref: Ref, fallbackId?: TranslationId) {
  const { library } = useRuntime();
  const translationId = useReading((state) => state.position.translationId);
  const preferredIds = [translationId, fallbackId ?? translationId];
  return useQuery({
    queryKey: ['verse', ref, ...preferredIds],
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: CACHE_TIME_MS,
    async queryFn() {
      const verse = await library.findVerse(ref, preferredIds);
      if (!verse) throw new Error(`No bundled translation has ref ${ref}`);
      return verse;
    },
  });
}
