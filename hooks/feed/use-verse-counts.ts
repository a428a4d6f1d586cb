import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import { useIsOnline } from '@/hooks/app/use-device-status';
import { useReading } from '@/hooks/bible/use-reading';
import type { Verse } from '@/lib/bible/verse';
import { createCountsQuery, type VerseCounts } from '@/services/community/verse-counts';

/** The counts of each ref that `verse` covers. Empty until they arrive. */
export function useVerseCounts(verse: Verse): VerseCounts[] {
  const scope = useAccountScope();
  const isOnline = useIsOnline();
  const bible = useReading((state) => state.bible);
  const { data = [] } = useQuery({
    ...createCountsQuery(scope, bible, verse.index),
    enabled: isOnline,
    placeholderData: keepPreviousData,
  });
  return data.filter(({ ref }) => verse.refs.includes(ref));
}
