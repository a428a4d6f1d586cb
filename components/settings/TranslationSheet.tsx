import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { RadioRow } from '@/components/ui/ListRow';
import { Sheet, useCloseSheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useReading } from '@/hooks/bible/use-reading';
import { TRANSLATIONS, type TranslationId } from '@/lib/bible/translations';
import { formatLocationLabel } from '@/lib/bible/verse';
import { showErrorToast, showToast } from '@/services/toast/toasts';

interface TranslationSheetProps {
  /** Whether a switch counts as reading, and so stamps the position. */
  isReading: boolean;
  onClose(): void;
}

function TranslationList({ isReading }: Pick<TranslationSheetProps, 'isReading'>) {
  const { t } = useTranslation();
  const { library, reading } = useRuntime();
  const closeSheet = useCloseSheet();
  const currentId = useReading((state) => state.bible.translationId);

  async function switchTranslation(translationId: TranslationId): Promise<void> {
    if (translationId === currentId) return;
    const { verse, isExact } = await reading.switchTranslation(translationId, { isReading });
    const { code } = TRANSLATIONS[translationId];
    if (!isExact)
      showToast(t('translations.verseMissing', { code, reference: formatLocationLabel(verse) }));
  }

  function describeTranslation(translationId: TranslationId): string {
    const { code, language, bookCount, hasRedLetter } = TRANSLATIONS[translationId];
    const features = [
      code,
      t(`translations.languages.${language}`),
      bookCount === 73 && t('translations.catholic'),
      hasRedLetter && t('translations.redLetter'),
    ];
    return features.filter(Boolean).join(' · ');
  }

  return (
    <Column role="radiogroup" gap="sm">
      {library.translationIds.map((id) => (
        <RadioRow
          key={id}
          label={TRANSLATIONS[id].name}
          detail={describeTranslation(id)}
          isSelected={id === currentId}
          onPress={() => switchTranslation(id).catch(showErrorToast).then(closeSheet)}
        />
      ))}
    </Column>
  );
}

export function TranslationSheet({ isReading, onClose }: TranslationSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('translations.title')} onClose={onClose}>
      <TranslationList isReading={isReading} />
    </Sheet>
  );
}
