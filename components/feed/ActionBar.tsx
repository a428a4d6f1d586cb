import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { BarButton } from '@/components/ui/BarButton';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { useRuntime } from '@/contexts/RuntimeContext';
import { defineStyles } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useReading } from '@/hooks/bible/use-reading';
import { useVerseCounts } from '@/hooks/feed/use-verse-counts';
import { formatCount } from '@/services/language/format';
import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';
import { AmenButton } from './AmenButton';
import { SaveButton } from './SaveButton';

const BAR_HEIGHT = 64;

function VerseButtons() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { listen, reading, study } = useRuntime();
  const verse = useReading((state) => state.verse);
  const counts = useVerseCounts(verse);
  const voiceCount = counts.reduce((sum, item) => sum + item.voiceCount, 0);
  const isListening = useStore(listen.store, (state) => state.status !== 'stopped');

  // These read the verse when tapped, so that a swipe does not re-render their buttons.
  function openVoices(): void {
    navigation.navigate('Voices', { verse: reading.store.getState().verse });
  }

  async function openStudy(): Promise<void> {
    const tappedVerse = reading.store.getState().verse;
    await study.createEntriesQuery(tappedVerse).restoreVersion();
    navigation.navigate('Study', { verse: tappedVerse });
  }

  return (
    <Row fill style={styles.bar}>
      <AmenButton verse={verse} counts={counts} />
      <SaveButton />
      <BarButton
        label={voiceCount > 0 ? formatCount(voiceCount) : t('voices.title')}
        aria-label={
          voiceCount > 0 ? t('feed.voicesWithCount', { total: voiceCount }) : t('voices.title')
        }
        onPress={openVoices}
      >
        <Icon name="chatbubbles-outline" />
      </BarButton>
      <BarButton label={t('study.title')} onPress={openStudy}>
        <Icon name="library-outline" />
      </BarButton>
      <BarButton
        label={t(isListening ? 'listen.stop' : 'listen.title')}
        onPress={() => (isListening ? listen.stop() : listen.play())}
      >
        <Icon
          name={isListening ? 'headset' : 'headset-outline'}
          color={isListening ? 'accent' : 'text'}
        />
      </BarButton>
    </Row>
  );
}

/** Empty on the end page. Its height is fixed, so that the pager never resizes during a swipe. */
export function ActionBar() {
  const { feed } = useRuntime();
  const isOnEndPage = useStore(
    feed.store,
    ({ window }) => window.pageIndex === window.pageCount - 1
  );
  return <View style={useStyles().container}>{!isOnEndPage && <VerseButtons />}</View>;
}

const useStyles = defineStyles((colors) => ({
  container: {
    ...CONTENT_COLUMN,
    height: BAR_HEIGHT,
    paddingHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
  },
  bar: { borderRadius: SPACING.xl, backgroundColor: colors.surface },
}));
