import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScriptureCard } from '@/components/scripture/ScriptureCard';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/Screen';
import { Input } from '@/components/ui/TextField';
import { searchBooks } from '@/lib/bible/parse-reference';
import type { VerseAddress } from '@/lib/bible/ref';
import { TRANSLATIONS } from '@/lib/bible/translations';
import type { Bible } from '@/services/bible/bible';
import { findTypedReference } from '@/services/bible/find-typed-reference';
import { BookGrid } from './BookGrid';

interface BookStepProps {
  bible: Bible;
  currentBook: number;
  onSelectBook(book: number): void;
  onSelectVerse(address: VerseAddress): void;
}

/** The book list, under a field that filters it or takes a whole reference. */
export function BookStep({ bible, currentBook, onSelectBook, onSelectVerse }: BookStepProps) {
  const { t } = useTranslation();
  const { code, language } = TRANSLATIONS[bible.translationId];
  const [input, setInput] = useState('');
  const { data: result } = useQuery({
    queryKey: ['typed-reference', bible.translationId, input],
    queryFn: () => findTypedReference(bible, input),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const allBooks = [...new Set(bible.chapters.map(({ book }) => book))];
  const isSearch = input.trim() !== '';
  const books = isSearch
    ? searchBooks(input, language).filter((book) => allBooks.includes(book))
    : allBooks;

  async function submitInput(): Promise<void> {
    const submitted = await findTypedReference(bible, input);
    if (submitted.outcome === 'found') onSelectVerse(submitted.verse);
    if (submitted.outcome === 'book') onSelectBook(submitted.book);
  }

  return (
    <ScrollBody>
      <Input
        label={t('picker.reference')}
        placeholder={t('picker.placeholder')}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={submitInput}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        clearButtonMode="while-editing"
      />
      {result?.outcome === 'found' && (
        <ScriptureCard verse={result.verse} onPress={() => onSelectVerse(result.verse)} />
      )}
      {result?.outcome === 'missing' && (
        <Notice message={t('picker.missing', { code, reference: result.label })} />
      )}
      {result?.outcome === 'unreadable' && books.length === 0 && (
        <Notice message={t('picker.unreadable')} />
      )}
      <BookGrid
        books={books}
        isSearch={isSearch}
        currentBook={currentBook}
        language={language}
        onSelect={onSelectBook}
      />
    </ScrollBody>
  );
}
