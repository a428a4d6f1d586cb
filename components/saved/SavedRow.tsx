import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ScriptureText } from '@/components/scripture/ScriptureText';
import { VerseCitation } from '@/components/scripture/VerseCitation';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useRuntime } from '@/contexts/RuntimeContext';
import { defineStyles } from '@/contexts/ThemeContext';
import { useVerse } from '@/hooks/bible/use-verse';
import { formatLocationLabel } from '@/lib/bible/verse';
import type { SavedVerse } from '@/services/saved/saved-verses';
import { SIZES, SPACING } from '@/theme/tokens';
import { SCRIPTURE_FONT_SIZES } from '@/theme/typography';

const LINE_COUNT = 2;
// That of a row with its text, so that rows keep their height while their verses load.
const ROW_HEIGHT = 120;

export function SavedRow({
  saved,
  onRemove,
}: {
  saved: SavedVerse;
  onRemove(saved: SavedVerse): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { reading } = useRuntime();
  const { data: verse } = useVerse(saved.ref, saved);
  const swipeableRef = useRef<SwipeableMethods>(null);

  function removeVerse(): void {
    // The list recycles this row for another verse.
    swipeableRef.current?.reset();
    onRemove(saved);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={() => (
        <View style={styles.removeArea}>
          <Icon name="trash-outline" color="onAccent" />
        </View>
      )}
      rightThreshold={2 * SIZES.touchTarget}
      onSwipeableOpen={removeVerse}
    >
      <View testID="saved-verse" style={styles.row}>
        {verse && (
          <Touchable onPress={() => reading.jumpToVerse(verse, 'saved')} style={styles.verse}>
            <VerseCitation location={verse} />
            <ScriptureText
              verse={verse}
              fontSize={SCRIPTURE_FONT_SIZES.S}
              isCompact
              numberOfLines={LINE_COUNT}
            />
          </Touchable>
        )}
        <IconButton
          icon="trash-outline"
          color="muted"
          size={SIZES.smallIcon}
          label={t('saved.remove', { reference: verse ? formatLocationLabel(verse) : '' })}
          onPress={removeVerse}
          style={styles.removeButton}
        />
      </View>
    </Swipeable>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    minHeight: ROW_HEIGHT,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.page,
  },
  verse: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  removeButton: { position: 'absolute', top: SPACING.xs, right: SPACING.sm },
  removeArea: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xxl,
    backgroundColor: colors.accent,
  },
}));
