import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { ScriptureText } from '@/components/scripture/ScriptureText';
import { VerseCitation } from '@/components/scripture/VerseCitation';
import { useRuntime } from '@/contexts/RuntimeContext';
import { defineStyles } from '@/contexts/ThemeContext';
import { useDeviceState } from '@/hooks/app/use-device-state';
import { useSpokenVerse } from '@/hooks/bible/use-spoken-verse';
import { useScreenReaderFocus } from '@/hooks/feed/use-screen-reader-focus';
import type { Verse } from '@/lib/bible/verse';
import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';
import { FONTS, SCRIPTURE_FONT_SIZES, SCRIPTURE_LEADING } from '@/theme/typography';
import { SwipeHint } from './SwipeHint';

const TITLE_SCALE = 0.68;

export function VersePage({ verse, isCurrent }: { verse: Verse; isCurrent: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { feed } = useRuntime();
  const [textSize] = useDeviceState('textSize');
  const spokenProps = useSpokenVerse(verse);
  const verseRef = useScreenReaderFocus(isCurrent);
  const fontSize = SCRIPTURE_FONT_SIZES[textSize];
  const titleSize = fontSize * TITLE_SCALE;

  return (
    <ScrollView
      aria-hidden={!isCurrent}
      tabIndex={isCurrent ? 0 : -1}
      // Together these hand the drag to the pager once the text has scrolled to its end.
      nestedScrollEnabled
      bounces={false}
      overScrollMode="never"
      persistentScrollbar
      contentContainerStyle={styles.page}
    >
      <View
        ref={verseRef}
        // Repeated here, because the native ScrollView ignores it.
        aria-hidden={!isCurrent}
        {...spokenProps}
        accessibilityActions={[
          { name: 'next', label: t('feed.nextVerse') },
          { name: 'previous', label: t('feed.previousVerse') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          feed.turnPage(nativeEvent.actionName === 'next' ? 1 : -1)
        }
        style={styles.verse}
      >
        {verse.title ? (
          <Text
            style={[
              styles.title,
              { fontSize: titleSize, lineHeight: titleSize * SCRIPTURE_LEADING },
            ]}
          >
            {verse.title}
          </Text>
        ) : null}
        <ScriptureText
          verse={verse}
          fontSize={fontSize}
          testID={isCurrent ? 'verse-text' : undefined}
        />
        <VerseCitation location={verse} testID={isCurrent ? 'verse-reference' : undefined} />
      </View>
      {verse.index === 0 && <SwipeHint />}
    </ScrollView>
  );
}

const useStyles = defineStyles((colors) => ({
  page: { flexGrow: 1, justifyContent: 'center' },
  verse: {
    ...CONTENT_COLUMN,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.sm,
  },
  title: { fontFamily: FONTS.scriptureItalic, color: colors.muted },
}));
