import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getBook, isNewTestament } from '@/lib/bible/books';
import type { Language } from '@/lib/text/language';
import { OptionGrid } from './OptionGrid';

const MIN_BOOK_WIDTH = 140;
const TESTAMENTS = ['old', 'new'] as const;

interface BookGridProps {
  books: readonly number[];
  /** Search results are listed together, whichever testament they are in. */
  isSearch: boolean;
  currentBook: number;
  language: Language;
  onSelect(book: number): void;
}

function getTestament(book: number): (typeof TESTAMENTS)[number] {
  return isNewTestament(book) ? 'new' : 'old';
}

export function BookGrid({ books, isSearch, currentBook, language, onSelect }: BookGridProps) {
  const { t } = useTranslation();
  const [testament, setTestament] = useState(getTestament(currentBook));
  return (
    <>
      {!isSearch && (
        <SegmentedControl
          label={t('picker.testament')}
          options={TESTAMENTS}
          value={testament}
          formatOption={(option) => t(`picker.testaments.${option}`)}
          onChange={setTestament}
        />
      )}
      <OptionGrid
        options={isSearch ? books : books.filter((book) => getTestament(book) === testament)}
        selectedOption={currentBook}
        minCellWidth={MIN_BOOK_WIDTH}
        formatOption={(book) => getBook(book)[language]}
        onSelect={onSelect}
      />
    </>
  );
}
