import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SharingRows } from '@/components/ui/SharingRows';
import { Sheet, useCloseSheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { formatCitation } from '@/lib/bible/verse';

function PagingRows() {
  const { t } = useTranslation();
  const { feed } = useRuntime();
  const closeSheet = useCloseSheet();
  const { pageIndex, pageCount } = useStore(feed.store, (state) => state.window);

  function turnPage(distance: number): void {
    feed.turnPage(distance);
    closeSheet();
  }
  return (
    <>
      <ListRow
        icon="arrow-up-outline"
        label={t('feed.previousVerse')}
        disabled={pageIndex === 0}
        onPress={() => turnPage(-1)}
      />
      <ListRow
        icon="arrow-down-outline"
        label={t('feed.nextVerse')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => turnPage(1)}
      />
    </>
  );
}

export function VerseActionsSheet({ onClose }: { onClose(): void }) {
  // A snapshot, so that Listen cannot change which verse is copied.
  const [{ verse }] = useState(useRuntime().reading.store.getState);
  const citation = formatCitation(verse);
  return (
    <Sheet title={citation} onClose={onClose}>
      <SharingRows text={`${verse.text}\n— ${citation}`} />
      <Divider />
      <PagingRows />
    </Sheet>
  );
}
