import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { QuotedVerse } from '@/components/scripture/QuotedVerse';
import { ConnectionNotice } from '@/components/ui/ConnectionNotice';
import { ListItemFrame } from '@/components/ui/ListItemFrame';
import { LoadingState } from '@/components/ui/LoadingState';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useDeviceState } from '@/hooks/app/use-device-state';
import { TRANSLATIONS } from '@/lib/bible/translations';
import type { Verse } from '@/lib/bible/verse';
import { createEntryRows, type EntryRow } from '@/services/study/entry-rows';
import { formatTradition } from '@/services/study/traditions';
import { EntryCardRow } from './EntryCardRow';
import { TraditionFilter } from './TraditionFilter';

export function EntryList({ verse, onReport }: { verse: Verse; onReport(entryId: string): void }) {
  const { t } = useTranslation();
  const { language, study } = useRuntime();
  const query = useQuery(study.createEntriesQuery(verse).options);
  const listRef = useRef<FlatList<EntryRow>>(null);
  const [preferredTradition, setPreferredTradition] = useDeviceState('studyTradition');
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);

  const entries = query.data ?? [];
  const traditions = [...new Set(entries.map((entry) => entry.tradition))].sort();
  // The preference is kept, but not applied, where it would leave the verse looking empty.
  const tradition = traditions.find((candidate) => candidate === preferredTradition) ?? null;
  const rows = entries
    .filter((entry) => tradition === null || entry.tradition === tradition)
    .flatMap((entry) => createEntryRows(entry, expandedIds.includes(entry.id)));
  const readsEnglish = language === 'en' && TRANSLATIONS[verse.translationId].language === 'en';

  function toggleFold(entryId: string): void {
    if (!expandedIds.includes(entryId)) {
      setExpandedIds([...expandedIds, entryId]);
      return;
    }
    setExpandedIds(expandedIds.filter((id) => id !== entryId));
    // "Show less" is at the end of the entry, far below where its folded card will be.
    const index = rows.findIndex((row) => row.entry.id === entryId);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  const header = (
    <>
      <ListItemFrame>
        <QuotedVerse verse={verse} />
        {!readsEnglish && (
          <Text variant="caption" color="muted">
            {t('study.inEnglish')}
          </Text>
        )}
        {entries.length > 0 && preferredTradition !== null && tradition === null && (
          <Text variant="caption" color="muted">
            {t('study.traditionAbsent', { tradition: formatTradition(preferredTradition) })}
          </Text>
        )}
      </ListItemFrame>
      {entries.length > 0 && (
        <TraditionFilter
          traditions={traditions}
          selectedTradition={tradition}
          onSelect={setPreferredTradition}
        />
      )}
    </>
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        renderItem={({ item }) => (
          <EntryCardRow row={item} onToggleFold={toggleFold} onReport={onReport} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.isSuccess ? (
            <StatusMessage
              icon="library-outline"
              title={t('study.emptyTitle')}
              message={t('study.emptyMessage')}
            />
          ) : (
            <LoadingState query={query} offlineTitle={t('study.offline')} />
          )
        }
        // One card fills the first screen. The rest are rendered after it has painted.
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        windowSize={7}
        tabIndex={0}
      />
      {query.isError && entries.length > 0 && (
        <ConnectionNotice message={t('study.savedCopy')} onRefresh={query.refetch} />
      )}
    </>
  );
}
