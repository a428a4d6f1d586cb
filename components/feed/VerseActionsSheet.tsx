import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SharingRows } from '@/components/ui/SharingRows';
import { Sheet, useCloseSheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useReading } from '@/hooks/bible/use-reading';
import { formatCitation } from '@/lib/bible/verse';

function PagingRows() {
  const { t } = useTranslation();
  const { feed } = useRuntime();
  const closeSheet = useCloseSheet();
  function turnPage(distance: number): void {
    feed.turnPage(distance);
    closeSheet();
  }
  return (
    <>
      <ListRow
        icon="arrow-up-outline"
        label={t('feed.previousVerse')}
        onPress={() => turnPage(-1)}
      />
      <ListRow icon="arrow-down-outline" label={t('feed.nextVerse')} onPress={() => turnPage(1)} />
    </>
  );
}

export function VerseActionsSheet({ onClose }: { onClose(): void }) {
  const verse = useReading((state) => state.verse);
  const citation = formatCitation(verse);
  return (
    <Sheet title={citation} onClose={onClose}>
      <SharingRows text={`${verse.text}\n— ${citation}`} />
      <Divider />
      <PagingRows />
    </Sheet>
  );
}
