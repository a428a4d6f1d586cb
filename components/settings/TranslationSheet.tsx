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

function TranslationOption({
  translationId,
  isReading,
}: {
  translationId: TranslationId;
  isReading: boolean;
}) {
  const { t } = useTranslation();
  const { reading } = useRuntime();
  const closeSheet = useCloseSheet();
  // The two differ during a jump to a verse that the reader's own translation lacks.
  const isSelected = useReading(
    (state) => (isReading ? state.verse : state.position).translationId === translationId
  );
  const { code, name, language, bookCount, hasRedLetter } = TRANSLATIONS[translationId];
  const features = [
    code,
    t(`translations.languages.${language}`),
    bookCount === 73 && t('translations.catholic'),
    hasRedLetter && t('translations.redLetter'),
  ];

  async function switchTranslation(): Promise<void> {
    if (isSelected) return;
    const { verse, isExact } = await reading.switchTranslation(translationId, { isReading });
    const reference = formatLocationLabel(verse);
    if (!isExact) showToast(t('translations.verseMissing', { code, reference }));
  }

  return (
    <RadioRow
      label={name}
      detail={features.filter(Boolean).join(' · ')}
      isSelected={isSelected}
      onPress={() => switchTranslation().catch(showErrorToast).then(closeSheet)}
    />
  );
}

export function TranslationSheet({ isReading, onClose }: TranslationSheetProps) {
  const { t } = useTranslation();
  const { library, language } = useRuntime();
  const getRank = (id: TranslationId) => (TRANSLATIONS[id].language === language ? 0 : 1);
  const translationIds = [...library.translationIds].sort(
    (left, right) => getRank(left) - getRank(right)
  );
  return (
    <Sheet title={t('translations.title')} onClose={onClose}>
      <Column role="radiogroup" gap="sm">
        {translationIds.map((id) => (
          <TranslationOption key={id} translationId={id} isReading={isReading} />
        ))}
      </Column>
    </Sheet>
  );
}
