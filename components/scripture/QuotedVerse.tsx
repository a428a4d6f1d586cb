import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { TextButton } from '@/components/ui/TextButton';
import { defineStyles } from '@/contexts/ThemeContext';
import { useSpokenVerse } from '@/hooks/bible/use-spoken-verse';
import type { Verse } from '@/lib/bible/verse';
import { SPACING } from '@/theme/tokens';
import { SCRIPTURE_FONT_SIZES } from '@/theme/typography';
import { ScriptureText } from './ScriptureText';
import { VerseCitation } from './VerseCitation';

// A longer verse would fill a small screen, and hide what the screen is for.
const MAX_UNFOLDED_LENGTH = 180;
const FOLDED_LINE_COUNT = 3;

export function QuotedVerse({ verse }: { verse: Verse }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isFolded = !isExpanded && verse.text.length > MAX_UNFOLDED_LENGTH;
  return (
    <Column style={useStyles().quote}>
      <Column gap="xs" {...useSpokenVerse(verse)}>
        <ScriptureText
          verse={verse}
          fontSize={SCRIPTURE_FONT_SIZES.S}
          isCompact
          numberOfLines={isFolded ? FOLDED_LINE_COUNT : undefined}
        />
        <VerseCitation location={verse} />
      </Column>
      {isFolded && (
        <TextButton label={t('feed.showWholeVerse')} onPress={() => setIsExpanded(true)} />
      )}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  quote: {
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
}));
