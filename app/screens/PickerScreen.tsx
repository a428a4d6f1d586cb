import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookStep } from '@/components/picker/BookStep';
import { NumberSteps } from '@/components/picker/NumberSteps';
import { StackScreen } from '@/components/ui/Screen';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ScreenProps } from '@/hooks/app/use-app-navigation';
import type { VerseAddress } from '@/lib/bible/ref';
import { showErrorToast } from '@/services/toast/toasts';

export function PickerScreen({ navigation }: ScreenProps<'Picker'>) {
  const { t } = useTranslation();
  const { reading } = useRuntime();
  // A snapshot, so that the grids stay still while Listen moves the feed.
  const [{ bible, verse }] = useState(reading.store.getState);
  const [book, setBook] = useState<number>();

  async function openVerse(address: VerseAddress): Promise<void> {
    await reading
      .goToLocation({ ...address, translationId: bible.translationId })
      .catch(showErrorToast);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <StackScreen title={t('picker.title')}>
      {book === undefined ? (
        <BookStep
          bible={bible}
          currentBook={verse.book}
          onSelectBook={setBook}
          onSelectVerse={openVerse}
        />
      ) : (
        <NumberSteps
          bible={bible}
          book={book}
          currentAddress={verse}
          onBack={() => setBook(undefined)}
          onSelect={openVerse}
        />
      )}
    </StackScreen>
  );
}
