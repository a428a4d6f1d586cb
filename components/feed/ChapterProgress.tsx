import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles } from '@/contexts/ThemeContext';
import { useReading } from '@/hooks/bible/use-reading';
import type { ReadingState } from '@/services/reading/reading-state';

function computePercent({ bible, verse }: ReadingState): number {
  const chapter = bible.findChapter(verse);
  if (!chapter) return 0;
  const verseCount = chapter.lastIndex - chapter.firstIndex + 1;
  return Math.round((100 * (verse.index - chapter.firstIndex + 1)) / verseCount);
}

export function ChapterProgress() {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = useReading(computePercent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('feed.chapterProgress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { backgroundColor: colors.line },
  fill: { height: 2, backgroundColor: colors.accent },
}));
