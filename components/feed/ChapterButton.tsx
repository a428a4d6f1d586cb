import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useReading } from '@/hooks/bible/use-reading';
import { splitChapterLabel } from '@/lib/bible/ref';
import { TRANSLATIONS } from '@/lib/bible/translations';
import { SIZES, SPACING } from '@/theme/tokens';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

const TEXT_PROPS = {
  variant: 'title',
  numberOfLines: 1,
  maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
} as const;

/** Opens the picker. A long book name is shortened, and the chapter never is. */
export function ChapterButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [bookName, chapterName] = useReading(
    useShallow(({ verse }) => splitChapterLabel(verse, TRANSLATIONS[verse.translationId].language))
  );
  return (
    <Touchable
      aria-label={t('feed.choosePassage', { chapter: `${bookName} ${chapterName}` })}
      onPress={() => navigation.navigate('Picker')}
      style={styles.button}
    >
      <Text {...TEXT_PROPS}>{bookName}</Text>
      <Text {...TEXT_PROPS} style={styles.chapter}>
        {chapterName}
      </Text>
      <Icon name="chevron-down" color="muted" size={SIZES.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  chapter: { flexShrink: 0 },
});
