import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppearanceControls } from '@/components/settings/AppearanceControls';
import { TranslationSheet } from '@/components/settings/TranslationSheet';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useReading } from '@/hooks/bible/use-reading';
import { formatChapterLabel } from '@/lib/bible/ref';
import { TRANSLATIONS } from '@/lib/bible/translations';
import { SIZES, SPACING } from '@/theme/tokens';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { VerseActionsSheet } from './VerseActionsSheet';

export function FeedHeader() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { code, language } = useReading((state) => TRANSLATIONS[state.bible.translationId]);
  const chapter = useReading((state) => formatChapterLabel(state.verse, language));
  const [openSheet, setOpenSheet] = useState<'translation' | 'appearance' | 'actions'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Row style={styles.header}>
      <Touchable
        aria-label={t('feed.choosePassage', { chapter })}
        onPress={() => navigation.navigate('Picker')}
        style={styles.chapter}
      >
        <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {chapter}
        </Text>
        <Icon name="chevron-down" color="muted" size={SIZES.smallIcon} />
      </Touchable>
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
  chapter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
  },
});
