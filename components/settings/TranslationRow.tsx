import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/ui/ListRow';
import { useReading } from '@/hooks/bible/use-reading';
import { TRANSLATIONS } from '@/lib/bible/translations';
import { TranslationSheet } from './TranslationSheet';

export function TranslationRow() {
  const { t } = useTranslation();
  const name = useReading((state) => TRANSLATIONS[state.position.translationId].name);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon="book-outline"
        label={t('translations.title')}
        detail={name}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TranslationSheet isReading={false} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
