import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookStep } from '@/components/picker/BookStep';
import { ChapterStep, VerseStep } from '@/components/picker/NumberSteps';
import { StackScreen } from '@/components/ui/Screen';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ScreenProps } from '@/hooks/app/use-app-navigation';
import type { VerseAddress } from '@/lib/bible/ref';
import type { Chapter } from '@/services/bible/bible';
import { showErrorToast } from '@/services/toast/toasts';

export function PickerScreen({ navigation }: ScreenProps<'Picker'>) {
  const { t } = useTranslation();
  const { reading } = useRuntime();
  // A snapshot, so that the grids stay still while Listen moves the feed.
  const [{ bible, verse }] = useState(reading.store.getState);
  const [book, setBook] = useState<number>();
  const [range, setRange] = useState<Chapter>();

  function stepBack(): void {
    if (range) setRange(undefined);
    else setBook(undefined);
  }

  // Back goes to the previous step. Opening a verse or a link still closes the picker.
  usePreventRemove(book !== undefined, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') stepBack();
    else navigation.dispatch(action);
  });

  async function openVerse(address: VerseAddress): Promise<void> {
    await reading
      .goToLocation({ ...address, translationId: bible.translationId })
      .catch(showErrorToast);
    if (navigation.isFocused()) navigation.popToTop();
  }

  const stepProps = { bible, currentAddress: verse, onBack: stepBack };
  return (
    <StackScreen title={t('picker.title')}>
      {book === undefined && (
        <BookStep
          bible={bible}
          currentBook={verse.book}
          onSelectBook={setBook}
          onSelectVerse={openVerse}
        />
      )}
      {book !== undefined && !range && (
        <ChapterStep {...stepProps} book={book} onSelect={setRange} />
      )}
      {range && <VerseStep {...stepProps} range={range} onSelect={openVerse} />}
    </StackScreen>
  );
}
