import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';
import { defineStyles } from '@/contexts/ThemeContext';
import { formatLocationLabel, type Verse } from '@/lib/bible/verse';
import { SPACING } from '@/theme/tokens';

export function VerseStepper({ verse, onStep }: { verse: Verse; onStep(verse: Verse): void }) {
  const { t } = useTranslation();
  const { library } = useRuntime();
  const { translationId, index } = verse;
  const { data: neighbors = [] } = useQuery({
    queryKey: ['neighbors', translationId, index],
    queryFn: async () => (await library.getBible(translationId)).loadVerses(index - 2, index + 2),
    // The previous result already holds this verse's neighbours.
    placeholderData: (previous) => previous,
    gcTime: 0,
  });
  const previousVerse = neighbors.find((neighbor) => neighbor.index === index - 1);
  const nextVerse = neighbors.find((neighbor) => neighbor.index === index + 1);

  return (
    <Row spread style={useStyles().bar}>
      <IconButton
        icon="arrow-back"
        color="accent"
        label={t('feed.previousVerse')}
        disabled={!previousVerse}
        onPress={() => previousVerse && onStep(previousVerse)}
      />
      <Text variant="label" aria-live="polite">
        {formatLocationLabel(verse)}
      </Text>
      <IconButton
        icon="arrow-forward"
        color="accent"
        label={t('feed.nextVerse')}
        disabled={!nextVerse}
        onPress={() => nextVerse && onStep(nextVerse)}
      />
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
