import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/Layout';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { getBook } from '@/lib/bible/books';
import { formatChapterLabel, type VerseAddress } from '@/lib/bible/ref';
import { TRANSLATIONS } from '@/lib/bible/translations';
import type { Bible, Chapter } from '@/services/bible/bible';
import { OptionGrid } from './OptionGrid';

interface StepProps {
  bible: Bible;
  currentAddress: VerseAddress;
  onBack(): void;
  onSelect(address: VerseAddress): void;
}

interface StepLayoutProps {
  title: string;
  prompt: string;
  backLabel: string;
  onBack(): void;
  children: ReactNode;
}

function StepLayout({ title, prompt, backLabel, onBack, children }: StepLayoutProps) {
  return (
    <ScrollBody>
      <Row spread wrap gap="sm">
        <Column>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {prompt}
          </Text>
        </Column>
        <TextButton icon="chevron-back" label={backLabel} onPress={onBack} />
      </Row>
      {children}
    </ScrollBody>
  );
}

/** Lists only the verse numbers that the translation has. */
export function VerseStep({
  bible,
  currentAddress,
  onBack,
  onSelect,
  range,
}: StepProps & { range: Chapter }) {
  const { t } = useTranslation();
  const { book, chapter, firstIndex, lastIndex } = range;
  const query = useQuery({
    queryKey: ['verse-numbers', bible.translationId, firstIndex],
    queryFn: async () => (await bible.loadVerses(firstIndex, lastIndex)).map(({ verse }) => verse),
  });
  const isCurrentChapter = book === currentAddress.book && chapter === currentAddress.chapter;
  return (
    <StepLayout
      title={formatChapterLabel(range, TRANSLATIONS[bible.translationId].language)}
      prompt={t('picker.chooseVerse')}
      backLabel={t('picker.chapters')}
      onBack={onBack}
    >
      {query.data ? (
        <OptionGrid
          options={query.data}
          selectedOption={isCurrentChapter ? currentAddress.verse : undefined}
          onSelect={(verse) => onSelect({ book, chapter, verse })}
        />
      ) : (
        <LoadingState query={query} />
      )}
    </StepLayout>
  );
}

interface ChapterStepProps extends Omit<StepProps, 'onSelect'> {
  book: number;
  onSelect(range: Chapter | undefined): void;
}

export function ChapterStep({ bible, book, currentAddress, onBack, onSelect }: ChapterStepProps) {
  const { t } = useTranslation();
  const chapters = bible.chapters.filter((candidate) => candidate.book === book);
  return (
    <StepLayout
      title={getBook(book)[TRANSLATIONS[bible.translationId].language]}
      prompt={t('picker.chooseChapter')}
      backLabel={t('picker.books')}
      onBack={onBack}
    >
      <OptionGrid
        options={chapters.map(({ chapter }) => chapter)}
        selectedOption={book === currentAddress.book ? currentAddress.chapter : undefined}
        formatOption={(chapter) => (chapter === 0 ? t('picker.prologue') : String(chapter))}
        onSelect={(chapter) => onSelect(bible.findChapter({ book, chapter }))}
      />
    </StepLayout>
  );
}
