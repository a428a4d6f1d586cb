import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useReading } from '@/hooks/bible/use-reading';

export function EndPage({ isCurrent }: { isCurrent: boolean }) {
  const { t } = useTranslation();
  const { reading } = useRuntime();
  const translationId = useReading((state) => state.bible.translationId);
  return (
    <Column fill aria-hidden={!isCurrent}>
      <StatusMessage
        icon="flame-outline"
        title={t('feed.end.title')}
        message={t('feed.end.message')}
      >
        <Button
          variant="outlined"
          label={t('feed.end.restart')}
          isDisabled={!isCurrent}
          onPress={() => reading.goToLocation({ translationId, book: 1, chapter: 1, verse: 1 })}
        />
      </StatusMessage>
    </Column>
  );
}
