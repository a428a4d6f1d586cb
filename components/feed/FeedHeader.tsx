import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppearanceControls } from '@/components/settings/AppearanceControls';
import { TranslationSheet } from '@/components/settings/TranslationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useReading } from '@/hooks/bible/use-reading';
import { TRANSLATIONS } from '@/lib/bible/translations';
import { SIZES, SPACING } from '@/theme/tokens';
import { ChapterButton } from './ChapterButton';
import { VerseActionsSheet } from './VerseActionsSheet';

export function FeedHeader() {
  const { t } = useTranslation();
  const code = useReading((state) => TRANSLATIONS[state.bible.translationId].code);
  const [openSheet, setOpenSheet] = useState<'translation' | 'appearance' | 'actions'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Row style={styles.header}>
      <ChapterButton />
      <Touchable
        aria-label={t('feed.changeTranslation', { code })}
        onPress={() => setOpenSheet('translation')}
      >
        <Pill label={code} />
      </Touchable>
      <IconButton
        icon="text-outline"
        color="muted"
        label={t('feed.appearance')}
        onPress={() => setOpenSheet('appearance')}
      />
      <IconButton
        icon="ellipsis-horizontal"
        color="muted"
        label={t('feed.verseActions')}
        onPress={() => setOpenSheet('actions')}
      />

      {openSheet === 'translation' && <TranslationSheet isReading onClose={closeSheet} />}
      {openSheet === 'actions' && <VerseActionsSheet onClose={closeSheet} />}
      {openSheet === 'appearance' && (
        <Sheet title={t('feed.appearance')} onClose={closeSheet}>
          <AppearanceControls />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.header, paddingLeft: SPACING.xl, paddingRight: SPACING.sm },
});
