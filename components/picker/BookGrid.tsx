import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { getBook, isNewTestament } from '@/lib/bible/books';
import type { Language } from '@/lib/text/language';
import { OptionGrid } from './OptionGrid';

const MIN_BOOK_WIDTH = 140;

interface BookGridProps {
  books: readonly number[];
  currentBook: number;
  language: Language;
  onSelect(book: number): void;
}

export function BookGrid({ books, currentBook, language, onSelect }: BookGridProps) {
  const { t } = useTranslation();
  const testaments = [
    { title: t('picker.oldTestament'), options: books.filter((book) => !isNewTestament(book)) },
    { title: t('picker.newTestament'), options: books.filter(isNewTestament) },
  ].filter(({ options }) => options.length > 0);

  return testaments.map(({ title, options }) => (
    <Column key={title} gap="md">
      <Text variant="overline" color="accent" role="heading">
        {title}
      </Text>
      <OptionGrid
        options={options}
        selectedOption={currentBook}
        minCellWidth={MIN_BOOK_WIDTH}
        formatOption={(book) => getBook(book)[language]}
        onSelect={onSelect}
      />
    </Column>
  ));
}
